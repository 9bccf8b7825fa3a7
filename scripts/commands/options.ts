import { Option } from 'commander';

export const contentOption = new Option('--content <folder>', 'where the sites are edited').default('content');

export const publishedOption = new Option('--published <folder>', 'where the server reads releases')
  .env('PUBLISH_DIR')
  .default('published');
