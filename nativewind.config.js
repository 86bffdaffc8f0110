module.exports = {
  input: require.resolve('./global.css'),
  // The default is 14 on phones, which would make every Tailwind size smaller than its name says.
  inlineRem: 16,
  // tsconfig.json lists nativewind/types.
  disableTypeScriptGeneration: true,
};
