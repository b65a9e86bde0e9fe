module.exports = {
  presets: ['babel-preset-expo'],
  // The database's migrations are imported as text.
  plugins: [['inline-import', { extensions: ['.sql'] }]],
};
