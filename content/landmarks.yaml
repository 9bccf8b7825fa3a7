# The names on the island drawing. Rank 1 shows with the whole island in view, and 2 and 3 as one zooms in.

# Each town is at its public office (toilets-2025, chargers-2025), or its market, harbour or village (kto-places-2026).
- { kind: town, rank: 1, name: { en: Jeju City, ko: 제주시 }, position: [33.5002, 126.5322] }
- { kind: town, rank: 1, name: { en: Seogwipo, ko: 서귀포 }, position: [33.2542, 126.5602] }
- { kind: town, rank: 2, name: { en: Aewol, ko: 애월 }, position: [33.462, 126.3289] }
- { kind: town, rank: 2, name: { en: Hallim, ko: 한림 }, position: [33.4097, 126.2685] }
- { kind: town, rank: 2, name: { en: Daejeong, ko: 대정 }, position: [33.2267, 126.2518] }
- { kind: town, rank: 2, name: { en: Jungmun, ko: 중문 }, position: [33.2508, 126.4242] }
- { kind: town, rank: 2, name: { en: Namwon, ko: 남원 }, position: [33.2799, 126.7207] }
- { kind: town, rank: 2, name: { en: Pyoseon, ko: 표선 }, position: [33.3225, 126.8304] }
- { kind: town, rank: 2, name: { en: Seongsan, ko: 성산 }, position: [33.4426, 126.9111] }
- { kind: town, rank: 2, name: { en: Sehwa, ko: 세화 }, position: [33.5221, 126.8519] }
- { kind: town, rank: 2, name: { en: Jocheon, ko: 조천 }, position: [33.5348, 126.6343] }
- { kind: town, rank: 3, name: { en: Hangyeong, ko: 한경 }, position: [33.3501, 126.1841] }
- { kind: town, rank: 3, name: { en: Hamdeok, ko: 함덕 }, position: [33.5402, 126.668] }
- { kind: town, rank: 3, name: { en: Gimnyeong, ko: 김녕 }, position: [33.5544, 126.7513] }
- { kind: town, rank: 3, name: { en: Wimi, ko: 위미 }, position: [33.2713, 126.6624] }
- { kind: town, rank: 3, name: { en: Seongeup, ko: 성읍 }, position: [33.3884, 126.7882] }
- { kind: town, rank: 3, name: { en: Gyorae, ko: 교래 }, position: [33.4316, 126.6746] }
- { kind: town, rank: 3, name: { en: Jeoji, ko: 저지 }, position: [33.3395, 126.2671] }
- { kind: town, rank: 3, name: { en: Donggwang, ko: 동광 }, position: [33.3076, 126.3399] }

# Each peak is at the highest ground (AW3D30, JAXA) near its listing in kto-places-2026.
- { kind: peak, rank: 1, name: { en: Hallasan, ko: 한라산 }, position: [33.3602, 126.5297] }
- { kind: peak, rank: 2, name: { en: Sanbangsan, ko: 산방산 }, position: [33.2414, 126.3134] }
- { kind: peak, rank: 2, name: { en: Darangswi Oreum, ko: 다랑쉬오름 }, position: [33.4777, 126.8212] }
- { kind: peak, rank: 2, name: { en: Saebyeol Oreum, ko: 새별오름 }, position: [33.3662, 126.3577] }
- { kind: peak, rank: 2, name: { en: Geomun Oreum, ko: 거문오름 }, position: [33.4548, 126.7182] }
- { kind: peak, rank: 3, name: { en: Seongsan Ilchulbong, ko: 성산일출봉 }, position: [33.4594, 126.9397] }
- { kind: peak, rank: 3, name: { en: Songaksan, ko: 송악산 }, position: [33.1992, 126.2897] }
- { kind: peak, rank: 3, name: { en: Geum Oreum, ko: 금오름 }, position: [33.3545, 126.3059] }
- { kind: peak, rank: 3, name: { en: Gunsan Oreum, ko: 군산오름 }, position: [33.2532, 126.3701] }
- { kind: peak, rank: 3, name: { en: Gogeunsan, ko: 고근산 }, position: [33.267, 126.5129] }
- { kind: peak, rank: 3, name: { en: Sarabong, ko: 사라봉 }, position: [33.518, 126.5448] }
- { kind: peak, rank: 3, name: { en: Suwolbong, ko: 수월봉 }, position: [33.2943, 126.163] }
- { kind: peak, rank: 3, name: { en: Jimibong, ko: 지미봉 }, position: [33.4994, 126.9025] }
- { kind: peak, rank: 3, name: { en: Ttarabi Oreum, ko: 따라비오름 }, position: [33.3872, 126.7511] }
- { kind: peak, rank: 3, name: { en: Keunnokkome Oreum, ko: 큰노꼬메오름 }, position: [33.3886, 126.4123] }
- { kind: peak, rank: 3, name: { en: Dodubong, ko: 도두봉 }, position: [33.508, 126.4683] }
- { kind: peak, rank: 3, name: { en: Baegyagi Oreum, ko: 백약이오름 }, position: [33.4361, 126.7907] }

# Each islet is at the middle of its coast, and is named as in kto-places-2026 or visitjeju-2023.
- { kind: islet, rank: 2, name: { en: Udo, ko: 우도 }, position: [33.507, 126.9565] }
- { kind: islet, rank: 2, name: { en: Gapado, ko: 가파도 }, position: [33.1696, 126.2716] }
- { kind: islet, rank: 2, name: { en: Marado, ko: 마라도 }, position: [33.1184, 126.2674] }
- { kind: islet, rank: 2, name: { en: Biyangdo, ko: 비양도 }, position: [33.4084, 126.2275] }
- { kind: islet, rank: 3, name: { en: Chagwido, ko: 차귀도 }, position: [33.3118, 126.1488] }
- { kind: islet, rank: 3, name: { en: Hyeongjeseom, ko: 형제섬 }, position: [33.2098, 126.3141] }
- { kind: islet, rank: 3, name: { en: Beomseom, ko: 범섬 }, position: [33.2179, 126.5162] }
- { kind: islet, rank: 3, name: { en: Munseom, ko: 문섬 }, position: [33.2262, 126.5661] }
- { kind: islet, rank: 3, name: { en: Seopseom, ko: 섶섬 }, position: [33.2298, 126.5992] }

# Ground that people walk on but that the heights read as sea. The coast is drawn round each path, with no label.
- kind: shore
  name: Gwangchigi sand spit, on Olle route 1
  path: [[33.457, 126.9279], [33.4589, 126.9296], [33.4599, 126.9313]]
- kind: shore
  name: Iho harbour # survey-2020
  path: [[33.5039, 126.4541], [33.5021, 126.4533], [33.5013, 126.4535], [33.5018, 126.4524], [33.5026, 126.4522]]
- kind: shore
  name: Sehwa harbour # survey-2020
  path: [[33.5278, 126.8569], [33.529, 126.8573], [33.5299, 126.8585]]
- kind: shore
  name: Unjin ferry terminal # survey-2021
  path: [[33.2103, 126.2593], [33.2099, 126.2584], [33.2098, 126.2574], [33.2111, 126.2557]]
- kind: shore
  name: Unjin breakwater # survey-2021
  path: [[33.2105, 126.2552], [33.2075, 126.2567], [33.2073, 126.2572], [33.207, 126.2593]]
- kind: shore
  name: Gapado pier # survey-early
  path: [[33.1748, 126.2712], [33.176, 126.2714]]
- kind: shore
  name: Gapado north-west shore road # survey-early
  path: [[33.1727, 126.2668], [33.1725, 126.2666]]
