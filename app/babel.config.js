module.exports = babel => {
  const apiUrl = babel.cache.using(() => process.env.NINEFOLD_API_URL ?? '');
  if (babel.env('production') && !/^https:\/\/[^\s/?#]+$/.test(apiUrl)) {
    throw new Error(
      "Set NINEFOLD_API_URL to the server's HTTPS address with no closing slash, such as https://ninefold.example.com.",
    );
  }

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      // zod uses `export * as`, which the preset leaves alone.
      '@babel/plugin-transform-export-namespace-from',
      [
        'transform-inline-environment-variables',
        {include: ['NINEFOLD_API_URL']},
      ],
    ],
  };
};
