import type { Category } from '@wayside/core';

/** Singular words, separated by whitespace, in the form that `normalizeSearchText` returns. */
export const WORDS_BY_CATEGORY: Record<Category, string> = {
  produce: `produce fruit vegetable veggie veg legume herb mushroom nut greens microgreen
    apple apricot avocado berry blackberry blueberry cantaloupe cherry citrus cranberry currant fig
    grape grapefruit lemon mango melon nectarine orange peach pear plum raspberry strawberry
    watermelon almond chestnut hazelnut peanut pecan walnut artichoke asparagus basil bean beet
    broccoli cabbage carrot cauliflower celery chard collard corn cucumber eggplant garlic gourd
    kale leek lettuce okra onion parsnip pea pepper potato pumpkin radish rhubarb shiitake spinach
    sprout squash tomato turnip yam zucchini`,
  flowers:
    'flower fleur bouquet dahlia daffodil lavender lily mum peony rose sunflower tulip zinnia',
  eggs: 'egg oeuf',
  baked_goods: `baked bakedgoods bakery baking bagel biscuit bread brownie bun cake cookie croissant
    cupcake donut doughnut muffin pastry pie roll scone sourdough tart`,
  honey: 'honey honeycomb miel',
  maple: 'maple erable',
  firewood: 'firewood wood campwood cordwood kindling',
  other: `other beef beer butter candle canned cheese cider coffee craft dairy fish flour grain hay
    jam jelly juice lamb meat milk pickle plant pork poultry preserve salsa sauce seafood seed
    seedling soap tea tree vinegar wine wool wreath yarn yogurt`,
};

/** A fruit or vegetable before one of these is an ingredient, as in "apple pie", not produce. */
export const DERIVED_GOODS_WORDS = `bread butter cake cider donut doughnut jam jelly juice muffin pie
  plant sauce seed seedling tree vinegar wine`;

/** These continue the word before them, as in "baked goods", and have no category. */
export const FILLER_WORDS = 'goods product syrup cream candy sugar etc';

/** Products of the USDA local food directories, whose exports separate them only by spaces. */
export const LABELS_BY_DIRECTORY_TAG = new Map([
  ['baked-goods', 'baked goods'],
  ['bedding plants', 'bedding plants'],
  ['canned preserved', 'canned or preserved foods'],
  ['coffee tea', 'coffee or tea'],
  ['crafts woodworking', 'crafts or woodworking'],
  ['cut-flowers', 'cut flowers'],
  ['dairy products', 'dairy products'],
  ['dry beans', 'dry beans'],
  ['eggs', 'eggs'],
  ['fish seafood', 'fish or seafood'],
  ['fresh-fruits', 'fresh fruits'],
  ['fresh-vegetables', 'fresh vegetables'],
  ['grains flour', 'grains or flour'],
  ['herbs', 'herbs'],
  ['honey', 'honey'],
  ['juices ciders', 'juices or ciders'],
  ['maple-products', 'maple products'],
  ['mushrooms', 'mushrooms'],
  ['nursery-stock', 'nursery stock'],
  ['nuts', 'nuts'],
  ['pet-food', 'pet food'],
  ['poultry fowl', 'poultry or fowl'],
  ['prepared-foods', 'prepared foods'],
  // Keeping "non-poultry" would make a search for poultry match.
  ['red-meat non-poultry-meat', 'red meat'],
  ['soap body-care', 'soap or body care'],
  ['tofu non-animal protein', 'tofu or non-animal protein'],
  ['wild-harvested forest-products', 'wild-harvested forest products'],
  ['wine spirits beer hard-cider', 'wine, spirits, beer or hard cider'],
]);
