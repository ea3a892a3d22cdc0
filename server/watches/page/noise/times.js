import { EDGE, finderOf, wordsOf } from "../patterns.js";
import { DURATION_PART, PAST_WORD, TIME_AGO, momentAt } from "./calendar.js";

const RECENTLY =
  wordsOf(`just now, moments ago, today, yesterday, last (?:week|month|year),
  à l.instant, aujourd.hui, hier, gerade eben, heute, gestern, hoy, ayer, oggi, ieri,
  hoje, ontem, vandaag, gisteren, dzisiaj, wczoraj, только что, (?:минуту|час|день|неделю|месяц|год) назад,
  (?:minutę|godzinę|tydzień|miesiąc|rok) temu, сегодня, вчера, 刚刚, 昨天`);
// In a paragraph, someone wrote "today" or "20 years ago", and it stays as written.
const BYLINE_MAX_CHARS = 140;
const DECADES_AGO = /\d\d years ago$/;
const SETS_A_LIMIT = /(?:than|least|most|to|als|mindestens|en az) $/i;

// These labels say when the page was made, so a date alone is noise too.
const NOW =
  wordsOf(`(?:current|server|local|system) (?:date and time|time|date)(?: in [a-z ]{3,25}(?=:| is))?,
  today is,
  today.s date(?: is)?, (?:the )?time (?:now is|is now|now), it is (?:now|currently),
  generated, rendered, cached, last (?:checked|refreshed|polled),
  generiert, aktuelle (?:uhr)?zeit, serverzeit, générée?, nous sommes,
  heure actuelle, generad[oa], hora actual, generat[oa], текущее время, 当前时间`);
// These also date a document, so they need a time of day.
const FRESHNESS =
  wordsOf(`as (?:of|at), updated?, refreshed, checked, last (?:check|sync|modified),
  synced, timestamp, retrieved, accessed, printed, correct(?: as)? (?:at|of), page loaded, abgerufen,
  stand, aktualisiert, aktualisierung, mise? à jour, actualisée?,
  actualizad[oa], actualización, aggiornat[oa], aggiornamento, atualizad[oa], atualização,
  bijgewerkt, обновление,
  aktualizacja, stan na, uppdaterad, обновлено, по состоянию на, 更新时间, 更新時間, 更新`);
const ANNOUNCES =
  finderOf(`will, shall, effective, takes? effect, next, deadline, scheduled,
  (?:closed?|closes|opens|cancell?ed|suspended|valid|applies|available|changes?) as, must,
  (?:time|hours|schedule) updated, check-(?:in|out), departure, arrival,
  nächste, prochaine, próxima`);

// People plan things for round minutes, so a machine wrote any other time.
const UNPLANNED_TIME = /\d:(?!\d[05]:00|59:00|59:59)\d\d:\d\d/;

const TICKING = String.raw`(?:(?:${DURATION_PART})?\d\d?:\d\d:\d\d|(?=\d)(?:${DURATION_PART}){2,6}|\d{1,3} seconds)`;
const ENDS_IN =
  wordsOf(`(?:ends|expires|starts|closes|refresh(?:es|ing)?) in, order within,
  time (?:left|remaining), endet in, termine dans, termina en, uptime, up for`);
const LETTERED_CLAUSE = /^\(c\) \d{4} (?!by )[a-z]+ /;
const YEAR = String.raw`(?:19|20)\d\d`;
const YEARS = `${EDGE}${YEAR}(?: ?[-–—] ?(?:${YEAR}|\\d\\d))?${EDGE}`;

export const TIME_RULES = [
  {
    reason: "Relative time",
    needs: PAST_WORD,
    pattern: `(${TIME_AGO})`,
    applies: ({ lead, span, line }) =>
      !SETS_A_LIMIT.test(lead) &&
      (line.length <= BYLINE_MAX_CHARS || !DECADES_AGO.test(span)),
  },
  {
    reason: "Relative time",
    needs: new RegExp(`^.{1,${BYLINE_MAX_CHARS}}$`),
    pattern: `(${RECENTLY})`,
    applies: ({ lead }) => !SETS_A_LIMIT.test(lead),
  },
  {
    reason: "Clock",
    pattern: NOW,
    spanAfter: momentAt,
    applies: ({ around }) => !ANNOUNCES.test(around),
  },
  {
    reason: "Clock",
    pattern: FRESHNESS,
    spanAfter(line, position) {
      const moment = momentAt(line, position);
      return moment?.hasTime ? moment : null;
    },
    applies: ({ around }) => !ANNOUNCES.test(around),
  },
  {
    reason: "Timestamp",
    pattern: String.raw`^(?:now|time(?=.{18})|(?:served|loaded) at)\b`,
    needs: UNPLANNED_TIME,
    spanAfter: momentAt,
  },
  {
    reason: "Timestamp",
    pattern: "^(?=.{15,45}$).",
    needs: UNPLANNED_TIME,
    spanAfter(line) {
      const moment = momentAt(line, 0);
      return moment?.start === 0 && moment.end === line.length ? moment : null;
    },
  },
  { reason: "Countdown", pattern: `${ENDS_IN}:? (${TICKING})` },
  { reason: "Countdown", pattern: `${EDGE}(${TICKING}) ?(?:left|remaining)` },
  {
    reason: "Countdown",
    pattern: String.raw`^(\d{1,3} ?days?[ ,:]{0,3}\d\d? ?h[a-z]{1,4}[ ,:]{0,3}\d\d? ?min[a-z]{0,4}[ ,:]{0,3}\d\d? ?sec[a-z]{0,4})$`,
  },
  {
    reason: "Copyright year",
    pattern: String.raw`(?:(?:[©Ⓒ]|copyright(?= ©)|^copyright(?! act| law))[^\d.]{0,40}\.? ?|copyright (?:\(c\) )?|\(c\) ?)(${YEARS})`,
    applies: ({ around }) => !LETTERED_CLAUSE.test(around),
  },
  {
    reason: "Copyright year",
    pattern: String.raw`(${YEARS})\D{0,40}(?:©|all rights reserved|tous droits|alle rechte|todos los derechos)`,
  },
];
