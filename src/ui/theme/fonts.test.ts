import { readFileSync } from 'node:fs';

test.each(['400Regular', '500Medium', '700Bold'])(
  'JetBrains Mono %s has no OpenType tag for ligatures',
  (weight) => {
    const fontFile = readFileSync(`assets/fonts/JetBrainsMono_${weight}.ttf`);
    expect(['calt', 'liga'].filter((tag) => fontFile.includes(tag))).toEqual([]);
  },
);
