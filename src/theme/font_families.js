const OPEN_FONT_LICENSE = 'SIL Open Font License 1.1';

// A family has four files in assets/fonts/, named after `name` without spaces.
// `scale` evens out how large the families look at the same point size.
const FAMILIES = [
  {
    id: 'inter',
    name: 'Inter',
    group: 'sans',
    boldWeight: 'SemiBold',
    copyright: '© 2020 The Inter Project Authors',
  },
  {
    id: 'nunito',
    name: 'Nunito',
    group: 'sans',
    scale: 1.04,
    copyright: '© 2014 The Nunito Project Authors',
  },
  {
    id: 'poppins',
    name: 'Poppins',
    group: 'sans',
    scale: 0.96,
    copyright: '© 2020 The Poppins Project Authors',
  },
  {
    id: 'atkinson-hyperlegible',
    name: 'Atkinson Hyperlegible',
    group: 'sans',
    scale: 1.06,
    copyright: '© 2020 Braille Institute of America, Inc.',
  },
  {
    id: 'lora',
    name: 'Lora',
    group: 'serif',
    copyright: '© 2011 The Lora Project Authors',
  },
  {
    id: 'fraunces',
    name: 'Fraunces',
    group: 'serif',
    boldWeight: 'SemiBold',
    copyright: '© 2018 The Fraunces Project Authors',
  },
  {
    id: 'crimson-pro',
    name: 'Crimson Pro',
    group: 'serif',
    scale: 1.16,
    copyright: '© 2018 The Crimson Pro Project Authors',
  },
  {
    id: 'playfair-display',
    name: 'Playfair Display',
    group: 'serif',
    copyright: '© 2017 The Playfair Display Project Authors',
  },
  {
    id: 'caveat',
    name: 'Caveat',
    group: 'handwriting',
    scale: 1.35,
    copyright: '© 2014 The Caveat Project Authors',
  },
  {
    id: 'kalam',
    name: 'Kalam',
    group: 'handwriting',
    scale: 1.06,
    copyright: '© 2014 Indian Type Foundry',
  },
  {
    id: 'mali',
    name: 'Mali',
    group: 'handwriting',
    copyright: '© 2018 The Mali Project Authors',
  },
  {
    id: 'courier-prime',
    name: 'Courier Prime',
    group: 'typewriter',
    copyright: '© 2015 The Courier Prime Project Authors',
  },
  {
    id: 'zilla-slab',
    name: 'Zilla Slab',
    group: 'typewriter',
    scale: 1.08,
    copyright: '© 2017 The Mozilla Foundation',
  },
  {
    id: 'jetbrains-mono',
    name: 'JetBrains Mono',
    group: 'typewriter',
    scale: 0.92,
    copyright: '© 2020 The JetBrains Mono Project Authors',
  },
];

/** The bundled font families. */
export const FONTS = FAMILIES.map(family => ({
  license: OPEN_FONT_LICENSE,
  filePrefix: family.name.replaceAll(' ', ''),
  boldWeight: 'Bold',
  scale: 1,
  ...family,
}));
