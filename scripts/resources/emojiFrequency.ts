// The Unicode Consortium's emoji frequency rankings, most frequent first:
// https://home.unicode.org/emoji/emoji-frequency/

const RANKING_2021 =
  "😂❤️🤣👍😭🙏😘🥰😍😊🎉😁💕🥺😅🔥☺️🤦♥️🤷🙄😆🤗😉🎂🤔👏🙂😳🥳😎👌💜😔💪✨💖👀😋😏😢👉💗😩💯🌹💞🎈💙😃😡💐😜🙈🤞😄🤤🙌🤪❣️😀💋💀👇💔😌💓🤩🙃😬😱😴🤭😐🌞😒😇🌸😈🎶✌️🎊🥵😞💚☀️🖤💰😚👑🎁💥🙋☹️😑🥴👈💩✅";

/** The first nine frequency groups, which rank emoji beyond 2021's top 100. */
const RANKING_2019 = [
  "😂❤️",
  "😍🤣",
  "😊🙏💕😭😘",
  "👍😅👏😁♥️🔥💔💖💙😢🤔😆🙄💪😉☺️👌🤗",
  "💜😔😎😇🌹🤦🎉‼️💞✌️✨🤷😱😌🌸🙌😋💗💚😏💛🙂💓🤩😄😀🖤😃💯🙈👇🎶😒🤭❣️",
  "❗😜💋👀😪😑💥🙋😞😩😡🤪👊☀️😥🤤👉💃😳✋😚😝😴🌟😬🙃🍀🌷😻😓⭐✅🌈😈🤘",
  "💦✔️😣🏃💐☹️🎊💘😠☝️😕🌺🎂🌻😐🖕💝🙊😹🗣️💫💀👑🎵🤞😛🔴😤🌼😫⚽🤙☕🏆🧡🎁⚡🌞🎈❌✊👋😲🌿🤫👈😮🙆🍻🍃🐶💁😰🤨😶🤝🚶💰🍓💢",
  "🇺🇸🤟🙁🚨💨🤬✈️🎀🍺🤓😙💟🌱😖👶▶️➡️❓💎💸⬇️😨🌚🦋😷🕺⚠️🙅😟😵👎🤲🤠🤧📌🔵💅🧐🐾🍒😗🤑🚀🌊🤯🐷☎️💧😯💆👆🎤🙇🍑❄️🌴🇧🇷💣🐸💌📍🥀🤢👅💡💩⁉️👐📸👻🤐🤮🎼✍️🚩🍎🍊👼💍📣🥂⤵️📱☔🌙",
  "🍾🎧🍁⭕🏀☠️⚫🖐️😧🎯📲☘️👁️🍷👄🐟🍰💤🕊️📺💭🐱🐝🇲🇽🧚🔝📢📷🐕🎸🔫🤚🍭🍆💉🌎😦🌀👿☑️🎥🌧️👽🍋🤒🤡🍫📚🏁🤕🦄🍅🚗🚫💵⚾🔪🔔♨️🌳🔊🍬💏🍼🍜🐼🙉🐈🐻🤸🌝👸🍕🍌🍦⚪👩😿🍂📞⏰🔞🌍🌠🙀▪️☁️👹🍉🐥🌶️1️⃣🌵🇮🇳👧🍄👮💮🐰🔷🌾🔹🇹🇷🥇🇮🇹",
].join("");

/** About the median rank of the emoji that neither ranking lists. */
const DEFAULT_RANK = 1_000;

const segments = new Intl.Segmenter().segment(RANKING_2021 + RANKING_2019);
const RANKED_EMOJI = [...new Set([...segments].map(({ segment }) => segment))];

export const getEmojiRank = (emoji: string): number => {
  const index = RANKED_EMOJI.indexOf(emoji);
  return index < 0 ? DEFAULT_RANK : index;
};
