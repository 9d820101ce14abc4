/** seedPosts.js describes the fields. */
export const RECIPES = [
  {
    nickname: 'ridgewalker',
    ageHours: 3,
    likeCount: 57,
    illustrations: ['kimchi-stew'],
    title: 'One-pot kimchi stew',
    servings: 3,
    cookMinutes: 30,
    ingredients: [
      '250 g pork belly, in bite-size pieces',
      '400 g sour kimchi, with its juice',
      '½ onion, sliced',
      '1 tbsp gochugaru',
      '1 tbsp minced garlic',
      '1 tbsp soy sauce',
      '600 ml water',
      '300 g tofu, sliced',
      '1 spring onion, sliced',
    ],
    body: `The older the kimchi, the better the stew.
1. Fry the pork in a dry pot over medium heat for 4 minutes, until the fat runs.
2. Add the kimchi, onion, gochugaru and garlic. Stir for 3 minutes.
3. Pour in the water, kimchi juice and soy sauce. Cover and simmer for 15 minutes.
4. Lay the tofu on top and simmer for 5 minutes more.
5. Scatter the spring onion over it and serve with rice.`,
    threads: [
      [
        ['pinecone', 'Would canned tuna work? We have no cooler.'],
        ['ridgewalker', 'Yes. Fry the kimchi in its oil and add the tuna with the tofu.'],
      ],
      [['불멍러버', '남은 국물에 라면 사리는 필수예요!']],
    ],
  },
  {
    nickname: 'tidepool',
    ageHours: 11,
    likeCount: 44,
    illustrations: ['garlic-shrimp'],
    title: 'Garlic shrimp with baguette',
    servings: 2,
    cookMinutes: 15,
    ingredients: [
      '250 g peeled raw shrimp',
      '150 ml olive oil',
      '10 garlic cloves, sliced',
      '4 small dried chillies',
      '4 cherry tomatoes, halved',
      '1 sprig of rosemary',
      'Salt and pepper',
      '½ baguette, sliced',
    ],
    body: `Pat the shrimp very dry, so that the oil doesn't spit, and season them.
Warm the oil with the garlic over low heat for 5 minutes, until pale gold.
Add the chillies, rosemary, tomatoes and shrimp.
Cook for 2 minutes a side, until the shrimp are pink and opaque.
Eat from the pan and dip the bread in the oil.`,
    threads: [[['moss_and_mug', 'Toss spaghetti in what is left and you have a second dinner.']]],
  },
  {
    nickname: 'two_small_tents',
    ageHours: 20,
    likeCount: 38,
    campsiteName: 'Fir Hollow',
    illustrations: ['pancakes'],
    title: 'Shake-and-pour pancakes',
    servings: 3,
    cookMinutes: 25,
    ingredients: [
      '200 g plain flour',
      '2 tsp baking powder',
      '2 tbsp sugar and a pinch of salt',
      '2 eggs',
      '250 ml milk',
      '30 g butter',
      'Blueberries and maple syrup',
    ],
    body: `At home, put the flour, baking powder, sugar and salt in a 1-litre bottle with a wide neck.
At camp, add the eggs and milk. Let the kids shake it for a minute.
Melt a little butter over low heat and pour in a round as wide as your palm.
Flip when the bubbles stay open, after about 2 minutes, and cook for 1 minute more.
Stack them with butter, berries and syrup.`,
    threads: [[['fernweh', 'No bowl to wash. Brilliant.']]],
  },
  {
    nickname: 'pinecone',
    ageHours: 28,
    likeCount: 66,
    illustrations: ['pork-belly'],
    title: 'Griddle pork belly wraps',
    servings: 3,
    cookMinutes: 25,
    ingredients: [
      '600 g thick-cut pork belly',
      '200 g kimchi',
      '12 garlic cloves',
      '4 mushrooms, sliced',
      '1 head of lettuce',
      '3 tbsp ssamjang',
      'Salt and pepper',
    ],
    body: `Heat the griddle until a drop of water dances. It must not overhang the gas canister.
Season the pork and sear it for 4 minutes a side.
Fry the kimchi, garlic and mushrooms in the fat.
Snip the pork into pieces and turn them until crisp and cooked through.
Wrap it in lettuce with garlic and a dab of ssamjang.`,
    threads: [[['주말캠퍼', '마무리는 김치볶음밥이죠.']]],
  },
  {
    nickname: '주말캠퍼',
    ageHours: 50,
    likeCount: 41,
    illustrations: ['tteokbokki'],
    title: '15분 국물 떡볶이',
    servings: 2,
    cookMinutes: 15,
    ingredients: [
      '떡볶이 떡 300g',
      '사각 어묵 2장',
      '물 500ml',
      '고추장 2큰술',
      '고춧가루 1큰술',
      '설탕 1.5큰술',
      '간장 1큰술',
      '대파 1대',
      '삶은 달걀 1개',
    ],
    body: `양념은 집에서 미리 섞어 가면 편해요.
1. 냄비에 물을 붓고 고추장, 고춧가루, 설탕, 간장을 풀어 끓여요.
2. 헹군 떡과 세모로 썬 어묵을 넣고 중불에서 8분 동안 저어 가며 끓여요.
3. 송송 썬 대파와 반으로 자른 달걀을 올리고 2분 더 끓여요.`,
    threads: [[['감성텐트', '치즈 한 장 올리니까 아이들도 잘 먹어요.']]],
  },
  {
    nickname: 'moss_and_mug',
    ageHours: 78,
    likeCount: 29,
    illustrations: ['corn-cheese'],
    title: 'Ten-minute corn cheese',
    servings: 2,
    cookMinutes: 10,
    ingredients: [
      '1 can of sweetcorn (340 g)',
      '¼ red pepper, diced',
      '3 tbsp mayonnaise',
      '1 tsp sugar',
      '10 g butter',
      '100 g grated mozzarella cheese',
      'Dried parsley',
    ],
    body: `Drain the corn well and mix it with the pepper, mayonnaise and sugar.
Melt the butter in a skillet and fry the corn for 3 minutes.
Spread it flat, add the cheese and cover. Leave it on low heat for 4 minutes.
Sprinkle with parsley and eat it while it stretches.`,
    threads: [],
  },
  {
    nickname: '불멍러버',
    ageHours: 120,
    likeCount: 35,
    illustrations: ['fish-cake-soup'],
    title: '쌀쌀한 밤엔 꼬치 어묵탕',
    servings: 3,
    cookMinutes: 25,
    ingredients: [
      '사각 어묵 6장',
      '무 150g',
      '표고버섯 2개',
      '물 1.2L',
      '코인 육수 3알',
      '국간장 1큰술',
      '대파 1대, 홍고추 1개',
      '삶은 달걀 1개, 쑥갓 한 줌',
    ],
    body: `물에 코인 육수와 얇게 썬 무를 넣고 12분 동안 끓여요.
어묵은 길게 두 번 접어 꼬치에 물결 모양으로 끼워요.
어묵, 표고버섯, 국간장을 넣고 7분 더 끓여요.
대파, 홍고추, 달걀, 쑥갓을 올리고 약불에 둔 채로 드세요.`,
    threads: [[['tidepool', 'Made this on the beach at 4 °C. Perfect.']]],
  },
  {
    nickname: 'fernweh',
    ageHours: 190,
    likeCount: 33,
    illustrations: ['shakshuka'],
    title: 'Skillet shakshuka',
    servings: 2,
    cookMinutes: 18,
    ingredients: [
      '2 tbsp olive oil',
      '½ onion, diced',
      '2 garlic cloves, chopped',
      '1 tsp each of cumin and paprika',
      '1 can of chopped tomatoes (400 g)',
      '½ tsp salt',
      '4 eggs',
      'Feta cheese, basil and bread',
    ],
    body: `Soften the onion in the oil for 3 minutes, then stir in the garlic and spices.
Add the tomatoes and salt. Simmer for 7 minutes, until a spoon leaves a trail.
Make four hollows and crack an egg into each.
Cover and cook on low heat for 5 minutes, until the whites are set.
Top with feta and basil, and scoop it up with bread.`,
    threads: [[['ridgewalker', 'Foil works as a lid if your skillet has none.']]],
  },
];
