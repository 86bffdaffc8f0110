// NativeWind reads the Tailwind configuration from the working directory.
module.exports = {
  ...require('../tailwind.config'),
  content: { relative: true, files: ['../src/**/*.{ts,tsx}'] },
};
