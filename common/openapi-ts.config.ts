import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: '../server/openapi.json',
  output: 'src/api/generated',
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true, baseUrl: false },
    '@hey-api/typescript',
    '@hey-api/sdk',
    {
      name: '@tanstack/react-query',
      // invalidateTopics finds queries by the OpenAPI tags in their keys.
      queryKeys: { tags: true },
      infiniteQueryKeys: { tags: true },
    },
  ],
});
