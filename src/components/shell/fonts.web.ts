import { Asset } from 'expo-asset';
import regular from 'pretendard/dist/web/static/woff2-subset/Pretendard-Regular.subset.woff2';
import semiBold from 'pretendard/dist/web/static/woff2-subset/Pretendard-SemiBold.subset.woff2';

const FILES = { 400: regular, 600: semiBold };

/** Text shows in the system's font until these arrive. */
export function loadFonts(): void {
  for (const [weight, file] of Object.entries(FILES)) {
    document.fonts.add(new FontFace('Pretendard', `url("${Asset.fromModule(file).uri}")`, { weight, display: 'swap' }));
  }
}
