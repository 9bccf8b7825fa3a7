import { buildWeb, precompress } from './build-web';

const WEB_DIR = 'dist';

void buildWeb(WEB_DIR).then(() => precompress(WEB_DIR));
