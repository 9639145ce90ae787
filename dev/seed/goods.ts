import type { Category, Season } from '@wayside/core';
import type { DisplayName } from './illustrations/displays';
import { SEASONS } from './schedules';

export interface SeedGoodsItem {
  name: string;
  category: Category;
  display: DisplayName;
  season: Season;
  note: string | null;
  /** Text of the update that an owner posts while the item is available. */
  announcement: string;
}

export const GOODS = {
  apples: {
    name: 'Heirloom apples',
    category: 'produce',
    display: 'apples',
    season: SEASONS.storage,
    note: '$8 a half peck',
    announcement:
      'Just sorted another bin of Northern Spy and Macoun. The seconds are half price and make very good sauce.',
  },
  blueberries: {
    name: 'Blueberries',
    category: 'produce',
    display: 'blueberries',
    season: SEASONS.summer,
    note: '$5 a pint',
    announcement:
      'The bushes are loaded. We picked forty pints before breakfast and will pick again tomorrow.',
  },
  carrots: {
    name: 'Carrots',
    category: 'produce',
    display: 'carrots',
    season: SEASONS.yearRound,
    note: '$3 a bag',
    announcement:
      'Washed and bagged a fresh batch of carrots. This is the sweetest crop we have grown.',
  },
  corn: {
    name: 'Sweet corn',
    category: 'produce',
    display: 'corn',
    season: SEASONS.summer,
    note: '$7 a dozen',
    announcement: 'Sweet corn is in! Picked at six this morning, and we will restock around three.',
  },
  greens: {
    name: 'Salad greens',
    category: 'produce',
    display: 'greens',
    season: SEASONS.yearRound,
    note: 'From the hoop house',
    announcement:
      'Cut spinach and baby lettuce this morning. Look in the blue cooler, and please close the lid.',
  },
  potatoes: {
    name: 'Potatoes',
    category: 'produce',
    display: 'potatoes',
    season: SEASONS.storage,
    note: '5 and 20 lb bags',
    announcement:
      'Brought up more Kennebecs and reds from the root cellar. Big bags are under the counter.',
  },
  pumpkins: {
    name: 'Pumpkins',
    category: 'produce',
    display: 'pumpkins',
    season: SEASONS.harvest,
    note: 'Priced by size',
    announcement: 'The pumpkin wagon is full. Pie pumpkins on the left, carvers on the right.',
  },
  squash: {
    name: 'Winter squash',
    category: 'produce',
    display: 'pumpkins',
    season: SEASONS.storage,
    note: null,
    announcement: 'Plenty of butternut and red kuri, cured and ready for soup.',
  },
  strawberries: {
    name: 'Strawberries',
    category: 'produce',
    display: 'strawberries',
    season: SEASONS.earlySummer,
    note: '$7 a quart',
    announcement: 'Strawberries are ripe. They were gone by noon yesterday, so come early.',
  },
  tomatoes: {
    name: 'Heirloom tomatoes',
    category: 'produce',
    display: 'tomatoes',
    season: SEASONS.summer,
    note: '$4 a pound',
    announcement: 'Brandywines and Sungolds are coming in fast. Ask about canning boxes.',
  },
  bouquets: {
    name: 'Mixed bouquets',
    category: 'flowers',
    display: 'flowers',
    season: SEASONS.growing,
    note: '$12, jar included',
    announcement: 'New bouquets are out in the buckets. Bring a jar back and take a dollar off.',
  },
  driedFlowers: {
    name: 'Dried bouquets',
    category: 'flowers',
    display: 'flowers',
    season: SEASONS.yearRound,
    note: '$14 a bunch',
    announcement:
      'Took the strawflower and statice down from the rafters and tied two dozen new bunches.',
  },
  sunflowers: {
    name: 'Sunflowers',
    category: 'flowers',
    display: 'sunflowers',
    season: SEASONS.summer,
    note: '$2 a stem',
    announcement:
      'The sunflower field is in full bloom. Clippers are on the hook if you want to cut your own.',
  },
  tulips: {
    name: 'Tulips',
    category: 'flowers',
    display: 'flowers',
    season: SEASONS.spring,
    note: null,
    announcement: 'First tulips of the year, in every color we could find.',
  },
  wreaths: {
    name: 'Balsam wreaths',
    category: 'flowers',
    display: 'wreath',
    season: SEASONS.winter,
    note: null,
    announcement:
      'Tied more balsam wreaths last night. They stay green on a door until mud season.',
  },
  eggs: {
    name: 'Brown eggs',
    category: 'eggs',
    display: 'eggs',
    season: SEASONS.yearRound,
    note: '$5 a dozen',
    announcement:
      'The hens are laying well again and the fridge is full. Clean cartons are always welcome.',
  },
  duckEggs: {
    name: 'Duck eggs',
    category: 'eggs',
    display: 'eggs',
    season: SEASONS.yearRound,
    note: '$4 a half dozen',
    announcement: 'Six boxes of duck eggs today. Bakers, these are the ones you want.',
  },
  bread: {
    name: 'Sourdough bread',
    category: 'baked_goods',
    display: 'bread',
    season: SEASONS.yearRound,
    note: '$8 a loaf',
    announcement:
      'Country loaves and seeded rye just came out of the wood oven. Still warm if you hurry.',
  },
  buns: {
    name: 'Cinnamon buns',
    category: 'baked_goods',
    display: 'bread',
    season: SEASONS.yearRound,
    note: null,
    announcement: 'We doubled the cinnamon buns this week after running out so early last time.',
  },
  pies: {
    name: 'Fruit pies',
    category: 'baked_goods',
    display: 'pies',
    season: SEASONS.yearRound,
    note: 'Whole or by the slice',
    announcement: 'This week we have apple crumb, maple cream and a few wild blueberry pies.',
  },
  honey: {
    name: 'Wildflower honey',
    category: 'honey',
    display: 'honey',
    season: SEASONS.yearRound,
    note: '$12 a pound',
    announcement:
      'Bottled another pail of wildflower honey. This batch is dark and tastes of goldenrod.',
  },
  creamedHoney: {
    name: 'Creamed honey',
    category: 'honey',
    display: 'honey',
    season: SEASONS.yearRound,
    note: null,
    announcement: 'Creamed honey is back, plain and with cinnamon.',
  },
  syrup: {
    name: 'Maple syrup',
    category: 'maple',
    display: 'syrup',
    season: SEASONS.yearRound,
    note: 'Pints, quarts and gallons',
    announcement: 'The shelf is restocked with Amber Rich and Dark Robust in every size.',
  },
  mapleCream: {
    name: 'Maple cream',
    category: 'maple',
    display: 'honey',
    season: SEASONS.yearRound,
    note: '$10 a jar',
    announcement: 'Stirred a small batch of maple cream today. Try it on toast.',
  },
  sugarOnSnow: {
    name: 'Sugar on snow',
    category: 'maple',
    display: 'syrup',
    season: SEASONS.sugaring,
    note: 'When we are boiling',
    announcement: 'The sap is running! If you see steam, come in for sugar on snow and a pickle.',
  },
  campWood: {
    name: 'Campfire bundles',
    category: 'firewood',
    display: 'firewood',
    season: SEASONS.yearRound,
    note: '$6, or 4 for $20',
    announcement:
      'Filled the rack with dry maple and ash. Every bundle comes with some birch bark to start it.',
  },
  kindling: {
    name: 'Kindling',
    category: 'firewood',
    display: 'firewood',
    season: SEASONS.yearRound,
    note: '$4 a bag',
    announcement: 'Split a big pile of cedar kindling. It is bagged and under cover.',
  },
  cheese: {
    name: 'Farmstead cheddar',
    category: 'other',
    display: 'cheese',
    season: SEASONS.yearRound,
    note: 'Aged 12 months',
    announcement: 'We cut into a new wheel of clothbound cheddar. Samples are in the fridge door.',
  },
  jam: {
    name: 'Jams and pickles',
    category: 'other',
    display: 'jam',
    season: SEASONS.yearRound,
    note: null,
    announcement: 'Raspberry jam and dilly beans are back on the shelf.',
  },
} satisfies Record<string, SeedGoodsItem>;

export type GoodsKey = keyof typeof GOODS;
