import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: '../server/openapi.json',
  output: 'src/data/api/generated',
  plugins: ['@hey-api/typescript', 'zod'],
});
