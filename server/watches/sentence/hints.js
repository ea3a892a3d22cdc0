/** What the preview says in place of a line that the sentence leaves open. */
export const HINTS = {
  noTarget: "Add the address to watch, such as example.org/page.",
  twoTargets: (first, second) =>
    `This names both ${first} and ${second}. Make one watch for each, or put text to look for in quotes.`,
  badTarget: (address) => `${address} is not an http or https address.`,
  signInInTarget:
    "Take the user name and password out of the address, and send them in a header.",
  noKind: "The kind follows from the condition.",
  noCondition:
    'Say what to wait for: “changes”, “says "Add to cart"”, “price drops below 50” or “goes down”.',
  twoConditions: "This names two conditions. Make one watch for each.",
  noText: 'Put the words to look for in quotes, as in “says "Add to cart"”.',
  noPart: "Name the part, as in “the Opening hours section” or “#status”.",
  noDirection: "Say whether the text “appears” or “disappears”.",
  onlyReleases:
    "A repository watch follows “new releases”. For anything else, give the address of its page.",
  noNumber: "Add the number to compare with, as in “below 50”.",
  unclearNumber: (number) =>
    `${number} can be read in more than one way. Write it like 1234 for thousands, or 1.2340 for decimals.`,
  relativeNumber:
    "Name the value to cross, as in “below 45”, not how far it should move.",
  range: "A watch has one limit. Make one watch for each end of the range.",
  speed:
    "A watch cannot time an answer. It can tell you when the address “goes down”, which includes timing out.",
  redirect:
    "Redirects are followed, so name the status at their end, as in “stops returning 200”.",
  noChange:
    "A watch tells you when something changes, not when it stays the same.",
};

export const unresolved = (hint) => ({ kind: null, hint });
