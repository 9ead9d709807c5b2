const ALLERGEN_TAGS = {
  peanut: 'peanuts',
  treeNut: 'almond, brazil nut, cashew, hazelnut, macadamia, pecan, pine nut, pistachio, walnut',
  milk: 'animal milk or anything made from it, lactose-free too',
  egg: 'eggs of any bird',
  gluten: 'wheat, rye, barley, spelt',
  soy: 'soybeans',
  fish: 'any fish',
  crustacean: 'crab, lobster, prawn, shrimp',
  mollusc: 'clam, mussel, octopus, oyster, scallop, snail, squid',
  sesame: 'sesame',
  mustard: 'mustard',
  celery: 'celery, celeriac',
  lupin: 'lupin',
  sulphite: 'sulphites above 10 mg per kg',
};

/** The closed list of things a food can contain, each with the meaning that the model is given. */
export const FOOD_TAG_MEANINGS = {
  ...ALLERGEN_TAGS,
  meat: 'flesh, fat or stock of any mammal or bird',
  pork: 'anything from a pig',
  beef: 'flesh, fat or stock of cattle',
  gelatin: 'animal gelatin',
  honey: 'honey',
  scalelessFish: 'catfish, eel, monkfish, shark, sturgeon, swordfish',
  rootVegetable: 'roots, tubers and bulbs, onion and garlic too',
  mushroom: 'mushrooms',
  alcohol: 'alcoholic drink, also in cooking',
  oats: 'oats not labelled gluten-free',
  grapefruit: 'grapefruit, pomelo, Seville orange',
  cranberry: 'cranberry',
  fruitJuice: 'apple, grapefruit or orange juice',
  starFruit: 'star fruit',
  favaBean: 'fava or broad beans',
  walnut: 'walnuts',
  liquorice: 'real liquorice',
  saltSubstitute: 'potassium chloride salt',
  aspartame: 'aspartame',
  coffee: 'coffee',
  caffeine: 'coffee, tea, cola or energy drink with caffeine',
  tyramine: 'aged cheese, cured meat, yeast extract, fermented soy or cabbage, tap beer',
  highPurine: 'offal, game, anchovy, herring, mackerel, sardine, mussel, scallop, yeast extract',
  organMeat: 'liver and other offal',
  highMercuryFish: 'bigeye tuna, king mackerel, marlin, shark, swordfish, tilefish',
  unpasteurisedDairy: 'unpasteurised dairy, or soft mould-ripened or blue cheese',
  rawMeatOrEgg: 'meat or egg that is eaten uncooked',
  rawShellfish: 'shellfish that is eaten uncooked',
};

export const FOOD_TAGS = Object.keys(FOOD_TAG_MEANINGS);

export const ALLERGENS = Object.keys(ALLERGEN_TAGS);
