// Writes the verse font with only the characters of the card data and the hiragana block.
import { readFile, writeFile } from 'node:fs/promises';

import { range } from 'lodash-es';
import subsetFont from 'subset-font';

const sourceUrl = import.meta
  .resolve('@expo-google-fonts/shippori-mincho/700Bold/ShipporiMincho_700Bold.ttf');
const hiragana = String.fromCodePoint(...range(0x3041, 0x30a0));
const cardText = await readFile('src/data/cards.json', 'utf8');

const subset = await subsetFont(await readFile(new URL(sourceUrl)), `${cardText}${hiragana}・、…`, {
  targetFormat: 'truetype',
});
await writeFile('assets/fonts/ShipporiMincho-Bold.ttf', subset);
