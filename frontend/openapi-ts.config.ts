/** Generates the API types, and no runtime code, from the server's OpenAPI document. */
import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: '../backend/openapi.json',
  output: 'src/api',
  plugins: ['@hey-api/typescript'],
});
