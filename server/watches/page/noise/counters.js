import { EDGE, anyOf, finderOf, wordsOf } from "../patterns.js";

const LABEL_LINE_MAX_CHARS = 140;

const COUNT = String.raw`(?<![\d$€£¥]|\d[.,])(?:\d{1,3}(?:[.,]\d)?[km万]|\d{1,3}(?:[,. ]\d{3}){1,3}|\d{1,12})(?![.,]?\d)\+?`;
const TALLIED = `${anyOf(`(?:page ?)?views?, visits, visitors?, hits, reads, likes?, comments?,
  repl(?:y|ies), followers?, subscribers?, retweets?, reactions?, upvotes?, reviews?, ratings,
  downloads, forks, watch(?:ers|ing), vues?, visites, visiteurs, commentaires?, abonnés, avis, j.aime,
  aufrufe, besucher, zugriffe, kommentare?, bewertung(?:en)?, visitas, vistas, comentarios?,
  seguidores, opiniones, reseñas, visualizzazioni, commenti, recensioni, visualizações,
  comentários, weergaven, reacties, wyświetle(?:ń|nia), komentarz[ey]?, opinii, visningar,
  просмотр(?:а|ов|ы)?, комментари(?:й|я|ев|и), отзыв(?:а|ов)?, 次?(?:浏览|瀏覽|阅读|观看)(?:量|次数)?,
  条?评论, 回視聴, 조회수`)}${EDGE}`;
const PEOPLE =
  anyOf(`people, persons?, users?, members?, guests?, visitors?, customers?,
  others, shoppers, companies, businesses, teams, developers, readers, subscribers, personnes?,
  utilisateurs, clients, personen, nutzern?, benutzer, besucher, kunden, personas, usuarios,
  clientes, utenti, persone, clienti, человека?, пользователей`);
const ARE_DOING =
  anyOf(`online, viewing, watching, looking at, viewed, bought, liked? this, this in their (?:cart|basket|bag),
  en ligne,
  regardent, sehen sich, en línea, están viendo, онлайн, смотрят`);
const BOASTS = wordsOf(
  `(?:trusted|used|loved|chosen) by, join, rejoignez, únete a, vertrauen`,
);
const REACTION = anyOf(
  "likes?, comments?, replies, helpful, seen by, star, fork, 👍, ❤️?",
);
const ADJECTIVE = "(?:[a-z]{3,12} )?";

// An allowance in a price list is worded like a counter.
const ALLOWANCE =
  finderOf(`up to, per, an? (?:day|month|year), monthly, daily, month, mo,
  max(?:imum)?, minimum, limit(?:ed|s)?, includ(?:es?|ed|ing), allow(?:s|ed)?, at least,
  only, first, plan, requires?, must, may(?! \\d), free, jusqu.à, par mois, bis zu, pro, hasta`);
// Sites count their visitors in hundreds. A few are people at a place.
const FEW_VISITORS =
  /(?<![\d.,] ?)\d\d? (?:visit|besucher|hits,)|(?:visit|besucher)\w*[ :|(]{1,4}\d\d?(?![., ]?\d|[km])/i;
const ROUND = /(?:[05]00|^\d00|0k|^\dm)$/i;
const SOLD_BY_PLANS =
  /(?:page ?view|visit|download|subscriber|besucher|abonné)[^:]*$/i;
const SENTENCE = /(?:\p{L}{2} \p{L}.*){2}[.!]$/u;
const FEEDBACK =
  finderOf(`(?:found|was) (?:this|it)(?: \\w+)? (?:helpful|useful), trouvée?s? .{0,20}utile,
  fanden .{0,20}hilfreich, (?:pareció|consideraron|acharam) .{0,20}útil, ritengono .{0,20}utile,
  vonden .{0,20}nuttig, считающие .{0,30}полезн\\S+`);

const isTally = ({ span, line }) =>
  line.length <= LABEL_LINE_MAX_CHARS &&
  !(ROUND.test(span) && SOLD_BY_PLANS.test(line)) &&
  !FEW_VISITORS.test(line) &&
  !ALLOWANCE.test(line) &&
  !SENTENCE.test(line);

export const COUNTER_RULES = [
  {
    pattern: `(${COUNT} ?${TALLIED})(?! ?:)`,
    applies: (found) =>
      isTally({ ...found, span: found.span.replace(/ \D+$/, "") }),
  },
  {
    pattern: `${EDGE}${TALLIED}(?: count(?:er)?| today| so far)? ?[:：(|] ?(?:\\| )?(${COUNT})(?![:/%-]| ?[a-z]{2,}(?![a-z]*:))`,
    applies: isTally,
  },
  {
    pattern: `(?:viewed|read|accessed|downloaded|shared|visited) (${COUNT}) times`,
    applies: ({ around }) => !ALLOWANCE.test(around),
  },
  { pattern: `(?:visitor (?:number|no\\.|#)|you are visitor) ?(${COUNT})` },
  { pattern: `^${REACTION} ?\\(?(${COUNT})\\)?$` },
  {
    pattern: `${EDGE}(no (?:comments|replies))(?: yet)?(?:$| [·•|])`,
    needs: /no /i,
  },
  { pattern: `^(?![0-5](?:[.,]\\d\\d?)? )(${COUNT} stars)$` },
  {
    pattern: `(?=[\\d.,]{3})(${COUNT}) ${ADJECTIVE}(?<=[a-z] )(?:reviews|ratings)`,
    applies: isTally,
  },
  { pattern: `(${COUNT} points?) by ` },
  { pattern: `(?:^|[·•] )(${COUNT} shares?)(?:$| [·•])`, applies: isTally },
  {
    pattern: `(${COUNT} (?:other )?${PEOPLE}(?: are| is| have)?)(?: currently)? ${ARE_DOING}`,
    applies: ({ lead }) => !ALLOWANCE.test(lead),
  },
  { pattern: `(?:${PEOPLE} online|online (?:now|${PEOPLE})): ?(${COUNT})` },
  { pattern: `(${COUNT}) (?:sold|bought) in (?:the )?(?:last|past)` },
  {
    pattern: `${BOASTS} \\D{0,20}(${COUNT}(?: million)?) ${ADJECTIVE}${PEOPLE}`,
    applies: ({ span, around }) =>
      !/^\d\d?$/.test(span) && !/up to/i.test(around),
  },
  { pattern: `(${COUNT}) (?:happy|satisfied|zufriedene) ${PEOPLE}` },
  {
    pattern: `(${COUNT}(?: ${PEOPLE})?)`,
    applies: ({ line }) =>
      line.length <= LABEL_LINE_MAX_CHARS && FEEDBACK.test(line),
  },
].map((rule) => ({ ...rule, reason: "Counter" }));
