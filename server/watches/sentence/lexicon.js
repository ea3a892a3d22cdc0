// Each role lists its phrases, separated by commas. In a phrase, "a|b" is
// either word, a final "?" makes the word optional and "~" adds its endings
// (-s, -ed, -ing). The longest phrase wins.

const GO = "go|goes|going|went|gone";
const COME = "come~|came";
const GET = "get~|got";
const FALL =
  "drop~|fall~|fell|fallen|dip~|sink~|decrease~|decline~|slip~|slide~|plunge~|plummet~|tumble~";
const ENTRY =
  "post~|entry|entries|article~|episode~|story|stories|video~|blogpost~|headline~|upload~|newsletter~";

/** How people ask, apart from what they ask for. */
const FRAME = {
  ask: `tell|notify|alert|ping|warn|inform|message|text|email|page|buzz|nudge|remind|update|wake|advise|call|dm|show|notice|say|write to? me|us up?,
    let me|us know, lemme know, lmk, keep me|us posted|updated|informed, keep me|us in the loop,
    give|send|drop|shoot me|us? a|an shout|heads-up|message|notification|alert|note|ping|line|nudge|text|push|email|warning,
    give|send me|us? a heads up, heads up, send me|us, send me|us? notification|message|alert,
    i|we|i'd|we'd would? really|just? want|need|like|love|wish to? know|hear|see?, wanna know,
    i|we|i'd|we'd would? want|need|like|appreciate a|an? alert~|notification~|heads-up,
    raise|generate|trigger|fire|set a|an alert|alarm|notification,
    be|get notified|told|alerted|informed|pinged, can|could|would|will you,
    create|add|start|make|setup a? new? watch|monitor|alert, set up? a|an watch|monitor|alert,
    notify|alert|tell the user|owner|team, tells|notifies|alerts|pings|warns me|us`,
  alert:
    "notify, alert, warn, ping, shout, holler, yell, fire, trigger, flag, tell, alarm, notifies, and alerts",
  watch: `watch~, monitor~, track~, follow, observe, detect, keep an|your? eye on|out, keep tabs|watch on,
    keep track of, keep checking|watching, look|watch out`,
  check: "check~, poll~, look, see, recheck, refresh, verify, scan, fetch",
  because: "because, since, so, so that, cos, cause",
  ensure: "make sure, ensure",
  polite: `please, pls, plz, kindly, thanks a? lot|much?, thanks so much, thank you very|so? much?, thx, ty, cheers,
    hi, hey, hello, dear, asap, immediately, right|straight away, for me, in advance, if possible, if you can|could, many thanks, make sure to|you`,
  when: `when, if, whenever, once, whether, until, till, as soon as, the moment|second|minute|instant, in case,
    every|each|any time, anytime, everytime, in the event, wait~ for, wen`,
};

const GRAMMAR = {
  article:
    "the, a, an, this, that, these, those, my, our, their, its, any, some, his, her, all, a certain|specific|particular",
  pronoun:
    "it, they, them, there, i, we, you, he, she, it's, they're, there's, that's, they've, theres, what, someone, somebody, anyone, anybody",
  place:
    "on, at, in, of, from, for, about, within, inside, via, onto, with, @, over at|on, here, regarding",
  to: "to, into, replaced by|with, ->, =>, →",
  by: "by",
  be: `is, are, was, were, be, been, being, become~, became, turn~, ${GET}, go, goes, going, went, flip~, switch~, is set, looks, seems to? be?`,
  helper:
    "has, have, had, do, does, did, will, would, should, can, start~, begin~, as",
  stay: "stay~, remain, remains, remained, keeps",
  filler:
    "again, anymore, any more|longer, ever, finally, just, yet, still, even, at all, actually, first, currently, then, whatsoever, in any way, suddenly, eventually, officially, already, somewhere, anywhere, in|on it, significantly, noticeably, slightly, quietly, always, instead, only, really, also, too, as well",
  not: `not, no, no longer|more, never, stop~, cease~, quit~, unless, without, cannot, fail~ to,
    isn't|isnt|aren't|arent|doesn't|doesnt|don't|dont|won't|wont|can't|cant|wasn't|hasn't|didn't,
    anything|something but|except|besides, anything|something? other|else|different than, anything|something? different from|to`,
  or: "or, and, but, and/or, &, plus, and also",
};

const TIME = {
  every: "every, each, once every|each",
  few: "few, other, couple of?",
  twice: "twice",
  per: "per, /",
  times: "time~, x",
  often:
    "hourly, daily, nightly, weekly, monthly, everyday, half-hourly, quarter-hourly, half|quarter hourly",
  constantly:
    "as often|frequently|fast as possible, as often as you can, constantly, continuously, in real time",
  span: `s, sec~, second~, m, min, mins, minute~, h, hr, hrs, hour~, d, day~, week~, month~, morning~, evening~, night~,
    half an? hour, half-hour, quarter of? an? hour, quarter-hour`,
  interval: "interval~, frequency, cadence, basis",
};

const COMPARISONS = {
  below: `gone? below|under, bellow, beneath, <, less|lower|fewer|smaller|colder|cheaper than|then, lt, inferior to`,
  above: `gone? above|over|past|beyond, >, exceed~, surpass~, tops, pass~, gt, superior to,
    more|greater|higher|bigger|larger|warmer|hotter than|then, more expensive than`,
  atMost:
    "at most, <=, ≤, no more than, at|to or below|under, less than or equal~ to?, equal to or less|lower than, lte",
  atLeast:
    "at least, >=, ≥, no less|fewer than, at|to or above|over, greater|more than or equal~ to?, equal to or greater|more than, gte, reaches|meets or exceeds",
  orLess: "or|and less|lower|fewer|below|under|cheaper",
  orMore: "or|and more|higher|greater|above|over, +",
  reach: "reach~, hit~, touch~, arrive~ to|at, get~|got to",
  cross: "cross~",
  equal: "equal~ to?, =, ==, ===, exactly, eq",
  unequal:
    "!=, !==, <>, ≠, ne, differs from, change~ away? from, leaves, change~ to something|anything else",
  between: "between, outside",
  fall: `${FALL}, cheaper, reduce~, lower~, cut, slash~, discounted, reduction~`,
  rise: "rise~, raise, raises, hike~, rose, risen, climb~, increase~, grow~, jump~, spike~, soar~, surge~, creep~, higher, more expensive",
  currency:
    "$, €, £, ¥, ₹, usd, eur, gbp, chf, cad, aud, inr, jpy, pln, sek, kr, zł, rs, dollar~, euro~, pound~, buck~, quid, yen, rupee~",
};

const EVENTS = {
  say: "say~, said, contain~, mention~ of?, reads, include~, states",
  show: "show~, shown, display~, lists, features, reports, reporting, announces",
  appear: `appear~, apear~, reappear~, appearance, show~|pop~|turn~|crop~ up, added, adds, they add|list|announce, listed, visible, present, written, found, exist~`,
  vanish: `disappear~, dissapear~, disapear~, dissappear~, disappearance, vanish~, ${GO} away, gone, remove~, removal,
    missing, absent, lose~, lost, lacks, lifted, cleared, clears, ${GET} rid of, nowhere, deleted, taken|take~|took off|down|away, ${COME} off`,
  change: `change~, chang, chnage~, update~, modified, modify, modifies, modification~, edit~, altered, revise~, revision~,
    different, differs, difference~, diff~, moves, moved, shifts, rescheduled, something|anything happens, someone|anyone touches, amend~, amendment~, alteration~, tweak~, compare,
    report|log|record|spot|catch|notice|find any? changes|updates|edits`,
  back: `back, ${COME} back`,
  inStock: `back? in|into|on stock, in-stock, instock, restock~, re-stock~, available, availible, avaliable, avail,
    can buy|order|purchase, be bought|ordered|purchased, buyable, purchasable, orderable, has|have stock, in or|and out of stock`,
  outOfStock:
    "gone? out of stock, out-of-stock, sell~|sold|run~ out, sold-out, oos, run~ out of stock",
  unavailable: "unavailable",
  down: `down, gone down, gone? offline, unreachable, unresponsive, unhealthy, dead, die~, crash~, break~, broke, broken, fail~, failure~,
    time~ out, timeout~, downtime, fall~ over, inaccessible, ${GO} dark`,
  error: "error~",
  up: `up, gone up, online, live, gone live, alive, reachable, accessible, healthy, recover~, recovery, uptime, up/down,
    work~, load~, be reached, ok, okay, launch~, health check?, healthcheck`,
  respond:
    "return~, respond~, no response, answer~, reply, replies, replying, give~ back?, serve~, throw~",
  slow: "slow, slowly, slower than?, take~ longer|more than, response time~",
  publish: "publish~, posts, posted, uploads, uploaded, put~ out, ships",
  new: "new, newer, fresh, another, next",
};

const THINGS = {
  anything:
    "anything, anything's, something, something's, everything, whatever, any thing, any news|activity, content~, stuff, smth",
  page: "whole|entire? web? page|site, webpage, website, url, link, homepage, endpoint, json, response, server, service, api, app",
  part: `section, one|first|second|third|last|top|bottom? part, first|second|third|last section|paragraph|row|line, block, table, row, column, heading, header, paragraph, box, panel, area, element, div, span, selector, css selector?,
    widget, line, portion, tab`,
  label: "button, banner, label, badge, notice, message, sign",
  wording: "text, phrase, word~, string, wording, keyword, term, sentence",
  called: "called, named, titled, labelled, labeled, headed",
  field: "json? field|key|property|attribute, json path?, jsonpath",
  quantity: "number, value, count, amount, figure, counter",
  price: "price, prices, priced, cost~, prise",
  stock: "stock status?, availability, inventory",
  httpStatus:
    "http|response status? code, http status?, status code, non-200, non-2xx, non 200, 2xx, 4xx, 5xx",
  feed: `rss|atom|json|news? feed~, rss, atom, subscribe me?, new|latest|newest blog|podcast|news|forum? ${ENTRY}`,
  entry: "post, entry, entries, article~, episode~, blog, podcast",
  statusPage:
    "status page|site, statuspage, incident~, degraded, degradation, disruption~",
  trouble: "problem~, issue~, trouble",
  outage: "outage~",
  release: `release~, relase~, new|newer|next stable|major? version~|tag~, tags, tagged`,
  forge: "github, gitlab, codeberg, gh",
  repository: "repo, repository",
  // Everyday phrases that contain one of the words above.
  word: `press release~, release date~|notes, sign|signs|signed|set|pick up, up to, add to, log|sign|check in,
    last updated|modified, what's new, terms, terms of service|use, right now`,
};

export const LEXICON = {
  ...FRAME,
  ...GRAMMAR,
  ...TIME,
  ...COMPARISONS,
  ...EVENTS,
  ...THINGS,
};
