const tokens = Object.keys(require('./src/theme/colors.json').dark);

module.exports = {
  content: [`${__dirname}/{app,src}/**/*.tsx`],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // The kit builds these from a `tone` prop, where Tailwind cannot see them.
  safelist: tokens.flatMap((token) => [
    `text-${token}`,
    `border-${token}`,
    `bg-${token}`,
    `bg-${token}/10`,
  ]),
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(
        tokens.map((token) => [token, `rgb(var(--${token}) / <alpha-value>)`])
      ),
    },
    // One family a weight: Android drops to the system font for a missing bold.
    fontFamily: {
      display: 'Tektur_700Bold',
      body: 'Geologica_400Regular',
      strong: 'Geologica_600SemiBold',
    },
    borderRadius: { DEFAULT: '4px', sm: '2px' },
  },
};
