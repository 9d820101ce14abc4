/** seedPosts.js describes the fields. */
export const BOARD_POSTS = [
  {
    nickname: 'ridgewalker',
    ageHours: 2,
    likeCount: 48,
    topic: 'knowHow',
    campsiteName: 'Cloud Ridge',
    illustrations: ['windy-ridge', 'crossed-pegs', 'milky-way'],
    title: 'How I pitch for a windy ridge',
    body: `Low end into the wind, two pegs on each corner, and the car as a windbreak.

I check the gusts at dusk and drop the tarp early. Official wind warnings are at www.weather.go.kr`,
    threads: [
      [
        ['pinecone', 'What peg length works on gravel?'],
        ['ridgewalker', '30 cm forged steel. The wire ones that come with a tent just bend.'],
        ['pinecone', 'Ordered eight. Thank you!'],
      ],
      [['moss_and_mug', 'Crossing the pegs saved our shelter up there last month.']],
      [['불멍러버', '차로 바람 막는 건 생각도 못 했네요. 다음에 해 볼게요!']],
    ],
  },
  {
    nickname: 'pinecone',
    ageHours: 5,
    likeCount: 9,
    topic: 'questions',
    illustrations: ['beach-dog'],
    title: 'First beach trip with a dog',
    body: `Which west coast sites have shade and a sink nearby?

Bori is two, loves water and has never slept in a tent.`,
    threads: [
      [
        ['tidepool', 'Sunset Pines has shade all afternoon. Ask for the back row.'],
        ['pinecone', 'Bookmarked, and the opening alert is on.'],
      ],
      [
        [
          'fernweh',
          'Pitch the tent at home for a night first, and bring a blanket that smells familiar.',
        ],
      ],
    ],
  },
  {
    nickname: 'moss_and_mug',
    ageHours: 9,
    likeCount: 63,
    topic: 'campLife',
    campsiteName: 'Mirror Lake Camp',
    illustrations: ['lake-mist', 'pour-over'],
    title: 'Up at 5:40 for this',
    body: `The mist sat on the water for twenty minutes and then it was gone. One kayak, one heron and one very slow cup of coffee.

The lakeside decks face east, so you can watch it from your sleeping bag.`,
    threads: [
      [
        ['tidepool', 'What is your coffee recipe?'],
        ['moss_and_mug', '15 g of beans to 240 ml, a minute off the boil.'],
      ],
      [['감성텐트', '물안개 정말 예쁘네요. 저도 일찍 일어나야겠어요.']],
    ],
  },
  {
    nickname: '감성텐트',
    ageHours: 14,
    likeCount: 37,
    topic: 'knowHow',
    campsiteName: 'Fir Hollow',
    illustrations: ['rain-tarp'],
    title: '우중캠핑, 타프에 물길부터 만드세요',
    body: `타프 한쪽 모서리를 폴 없이 스트링으로 당겨 낮추면 빗물이 고이지 않고 그쪽으로 흘러요.

그라운드시트는 텐트 바닥 밖으로 나오지 않게 접어 넣고, 젖은 텐트를 담을 김장 봉투도 두 장 챙기세요. 호우 예보가 있으면 계곡은 피하시고요.`,
    threads: [
      [
        ['주말캠퍼', '젖은 텐트는 집에서 어떻게 말리세요?'],
        ['감성텐트', '건조대에 걸쳐 두고 선풍기를 하루 틀어요. 이틀을 넘기면 곰팡이가 생겨요.'],
      ],
    ],
  },
  {
    nickname: 'fernweh',
    ageHours: 22,
    likeCount: 26,
    topic: 'gear',
    illustrations: ['lantern'],
    title: 'One year with a storm lantern',
    body: `It is too dim to cook by and I take it on every trip. One fill of paraffin oil lasts two evenings, and wind doesn't bother it.

Trim the wick straight and the glass stays clean. It stays outside: in the tent I only use an LED.`,
    threads: [
      [
        [
          'ridgewalker',
          'Hang a bright light five metres away and the moths leave your table alone.',
        ],
      ],
    ],
  },
  {
    nickname: 'tidepool',
    ageHours: 30,
    likeCount: 5,
    topic: 'questions',
    campsiteName: 'Cloud Ridge',
    title: 'How cold does the ridge get at night?',
    body: 'Our sleeping bags are rated to 5 °C. Is that enough at this height, or should we borrow winter ones?',
    threads: [
      [
        [
          'ridgewalker',
          'Expect 6 or 7 degrees below Gangneung. A thick mat matters more than the bag.',
        ],
      ],
    ],
  },
  {
    nickname: '불멍러버',
    ageHours: 51,
    likeCount: 54,
    topic: 'campLife',
    campsiteName: 'Starfield Plateau',
    illustrations: ['campfire'],
    title: '퇴근하고 달려와서 불멍 중',
    body: `금요일 밤 아홉 시에 도착해서 조용히 텐트만 치고 장작부터 올렸어요. 타닥타닥 소리를 듣고 있으니 한 주의 피로가 다 풀리네요.

자기 전에는 재에 물을 붓고 불씨가 없는지 꼭 확인하세요.`,
    threads: [[['주말캠퍼', '이 맛에 퇴근박 하죠. 푹 쉬다 오세요!']]],
  },
  {
    nickname: 'two_small_tents',
    ageHours: 75,
    likeCount: 31,
    topic: 'campLife',
    campsiteName: 'Coldwater Valley',
    illustrations: ['valley-stream'],
    title: 'The stream is the best cooler',
    body: `The kids built a ring of stones, we dropped in a watermelon, and two hours later it was too cold to hold.

The water by the lower sites is knee deep. Bring water shoes, and put the stones back when you leave.`,
    threads: [[['pinecone', 'This is my whole childhood in one picture.']]],
  },
  {
    nickname: '주말캠퍼',
    ageHours: 100,
    likeCount: 7,
    topic: 'questions',
    title: '텐트 결로는 어떻게 줄이나요?',
    body: '아침마다 천장에서 물이 떨어져요. 추워서 환기창을 다 닫고 자는데 그것 때문일까요?',
    threads: [
      [
        [
          '감성텐트',
          '네, 위아래 환기창을 둘 다 열어 두세요. 서큘레이터를 약하게 돌리면 더 좋아요.',
        ],
        ['주말캠퍼', '이번 주에 바로 해 볼게요. 감사합니다!'],
      ],
    ],
  },
  {
    nickname: 'ridgewalker',
    ageHours: 140,
    likeCount: 42,
    topic: 'gear',
    title: 'Five cheap things I never leave behind',
    body: `1. A real mallet with a peg puller
2. Reflective guy lines
3. A carbon monoxide alarm
4. A dustpan and brush
5. A 20 m extension reel, unwound fully so that it stays cool`,
    threads: [[['fernweh', 'Number six: earplugs.']]],
  },
  {
    nickname: 'fernweh',
    ageHours: 200,
    likeCount: 71,
    topic: 'knowHow',
    campsiteName: 'Cloud Ridge',
    title: 'Getting a spot at a full campsite',
    body: `Most cancellations come just before the refund drops, so read the site's refund rules and watch those days.

I set a vacancy alert for any zone and sign up on the booking site in advance. That has worked three weekends out of four.`,
    threads: [[['two_small_tents', 'A rain forecast on Wednesday frees up half the country.']]],
  },
  {
    nickname: 'two_small_tents',
    ageHours: 290,
    likeCount: 19,
    topic: 'knowHow',
    title: 'New to camping in Korea? Two customs',
    body: `Quiet hours, called "manner time", usually start at 22:00 and people really keep them.

Rubbish goes in the official bag that you get at check-in, with food waste and recycling kept apart.`,
    threads: [],
  },
];
