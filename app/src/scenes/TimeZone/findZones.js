import { cityOf } from "~/i18n/quietTimes";

const OFFSET = /^(?:utc|gmt)? ?([+-]) ?(\d\d?)(?::?(\d\d))?$/;
const FILLER = ["standard", "daylight", "time"];

const plain = (text) =>
  text
    .normalize("NFD")
    .replace(/[\u0300-\u036f'’]/g, "")
    .toLowerCase()
    .trim();

const wordsOf = (text) =>
  plain(text)
    .split(/[\s/_(),.-]+/)
    .filter(Boolean);

function atOffset(zones, [, sign, hours, minutes = 0]) {
  const wanted = Number(`${sign}1`) * (hours * 60 + Number(minutes));
  return zones.filter(({ utcOffsetMin }) => utcOffsetMin === wanted);
}

/** The zones that `search` names by city, country, abbreviation or offset. */
export default function findZones(zones, search) {
  const offset = OFFSET.exec(plain(search));
  if (offset) return atOffset(zones, offset);

  const typed = wordsOf(search).filter((word) => !FILLER.includes(word));
  const isExact = ({ name, country }) =>
    [cityOf(name), country ?? name].some(
      (place) => wordsOf(place).join() === typed.join(),
    );
  return zones
    .filter(({ name, country, keywords }) => {
      const words = wordsOf([name, country, keywords].join(" "));
      return typed.every((start) =>
        words.some((word) => word.startsWith(start)),
      );
    })
    .sort((a, b) => isExact(b) - isExact(a));
}
