// Keeps every screen translatable, and able to mirror.
import lingui from 'eslint-plugin-lingui';

/** One word that is not capitalised as a label is: a key, a path, a style or a code. */
const NOT_PROSE = '^(?![A-Z][a-z]+[.…!?:]?$)\\S+$';
const CSS = 'rgba\\(|\\dpx';
const PROPER_NAME = '^(Fundbook|Bearer|Enter|Escape|Files)$';

const TOO_EARLY = {
  selector: 'CallExpression[callee.name="t"]:not(:function *)',
  message: 'This runs before the language is known. Use `msg`, or move it into a function.',
};
const BARE_WORD = {
  selector:
    'JSXText[value=/[a-z]/i]:not([value=/^\\s*Fundbook\\s*$/]), TemplateElement[value.raw=/^ [a-z]+$|^[a-z]+ $|^ [a-z]+ $/]',
  message: 'Put the whole sentence in `t`, with its values.',
};
const FIXED_SIDE = {
  selector: 'Property[key.name=/^(margin|padding|border\\w*)(Left|Right)/]',
  message: 'Use Start or End, so that the layout mirrors.',
};

export const translatableScreens = (tests) => [
  {
    files: ['{apps,backend,packages}/**/*.{ts,tsx}'],
    rules: { 'no-restricted-syntax': ['error', TOO_EARLY] },
  },
  {
    files: ['apps/mobile/*/**/*.{ts,tsx}', 'packages/api-client/**/*.ts'],
    ignores: tests,
    plugins: { lingui },
    rules: {
      'lingui/no-unlocalized-strings': [
        'error',
        {
          ignore: [NOT_PROSE, CSS, PROPER_NAME],
          // A listing's `category` is an English word in the API.
          ignoreNames: ['category', 'fontFamily', 'key'],
          ignoreFunctions: ['*.querySelector*', '*.closest', '*.tell', 'matchMedia'],
        },
      ],
      'no-restricted-syntax': ['error', TOO_EARLY, BARE_WORD, FIXED_SIDE],
    },
  },
];
