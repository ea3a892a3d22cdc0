const KEYWORDS = `tell when whenever notify alert watch monitor follow check please every hourly daily minutes
  change changes changed update updates updated anything appears disappears contains says shows longer
  price drops falls below above under exceeds reaches stock available section returns returning down
  release releases version status`;
/** One slip from a keyword, but words in their own right. */
const OTHER_WORDS = "sock blow sows loner minuets";

/** The word with two letters swapped, or one dropped, doubled or, in a long word, a wrong vowel. */
function slipsOf(word) {
  return [...word].flatMap((letter, index) => {
    if (index === 0) return [];
    const [head, tail] = [word.slice(0, index), word.slice(index + 1)];
    const isWeakVowel = word.length > 6 && /[aeio]/.test(letter) && tail;
    return [
      head + tail.slice(0, 1) + letter + tail.slice(1),
      head + letter + letter + tail,
      ...(word.length > 4 || letter === tail[0] ? [head + tail] : []),
      ...(isWeakVowel ? [..."aeio"].map((vowel) => head + vowel + tail) : []),
    ];
  });
}

const KEYWORD_OF_SLIP = new Map(
  KEYWORDS.split(/\s+/).flatMap((word) =>
    slipsOf(word).map((slip) => [slip, word]),
  ),
);
for (const word of OTHER_WORDS.split(" ")) KEYWORD_OF_SLIP.delete(word);

/** "price" for "pirce"; any other word as it is. */
export function respell(word) {
  return KEYWORD_OF_SLIP.get(word) ?? word;
}
