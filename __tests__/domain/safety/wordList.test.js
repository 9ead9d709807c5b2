import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ALLERGENS } from '@bilberry/domain/foodTags.js';
import { tagsInText } from '@bilberry/domain/safety/tagsInText.js';

const tagsIn = (inputText, language = 'en') => tagsInText({ inputText, language });

const ALLERGEN_NAMES = {
  en: 'peanuts, almonds, milk, eggs, wheat, soya, fish, prawns, mussels, sesame, mustard, celery, lupin, sulphites',
  ar: 'بالفول السوداني, واللوز, الحليب, بَيْض, القمح, الصويا, سمكة, جمبري, محار, بالسمسم, خردل, كرفس, ترمس, كبريتيت',
  es: 'cacahuetes, nueces, leche, huevos, trigo, soja, pescado, gambas, mejillones, ajonjolí, mostaza, apio, altramuces, sulfitos',
  fr: 'cacahuètes, noisettes, lait, d’œufs, blé, soja, poisson, crevettes, huîtres, sésame, moutarde, céleri, lupin, sulfites',
  de: 'Erdnüsse, Walnüsse, Vollmilch, Rührei, Weizen, Soja, Thunfisch, Garnelen, Miesmuscheln, Sesam, Senf, Sellerie, Lupinen, Sulfite',
  it: 'arachidi, mandorle, latte, uova, frumento, soia, pesce, gamberetti, vongole, sesamo, senape, sedano, lupini, solfiti',
  pt: 'amendoim, amêndoas, leite, ovos, trigo, soja, peixe, camarões, mexilhões, gergelim, mostarda, aipo, tremoços, sulfitos',
  ru: 'с арахисом, миндаля, молоком, пять яиц, пшеница, соя, рыбой, креветки, мидии, кунжут, горчица, сельдерей, люпин, сульфиты',
  ja: '落花生, くるみ, 牛乳, ゆで卵, 小麦, 大豆, タラのムニエル, ｴﾋﾞ, イカの煮物, ゴマ油, からし, セロリ, ルピナス, 亜硫酸塩',
  ko: '땅콩을, 호두와, 우유, 달걀, 밀가루, 두부, 생선, 새우, 오징어, 참깨, 겨자, 셀러리, 루핀, 아황산염',
  zh: '花生酱, 腰果, 牛奶, 炒鸡蛋, 小麦, 豆腐, 清蒸鱼, 虾仁, 鱿鱼, 芝麻, 芥末, 芹菜, 羽扇豆, 亚硫酸盐',
  hi: 'मूँगफली, बादाम, दूध, अंडे, गेहूँ, सोया, मछली, झींगा, सीप, तिल, सरसों, अजमोद, ल्यूपिन, सल्फाइट',
};

for (const [language, list] of Object.entries(ALLERGEN_NAMES)) {
  test(`the fourteen allergens are found in "${language}" while the app is in English`, () => {
    const missed = list
      .split(', ')
      .filter((name, index) => !tagsIn(name).includes(ALLERGENS[index]));

    assert.deepEqual(missed, []);
  });
}

const PLAIN_STEPS = {
  en: 'Heat a pan, toast the cumin, add broth and strain through cheesecloth onto a cookie sheet.',
  ar: 'اغسل الأرز الأبيض وأضف البندورة والفاصوليا البيضاء وجوزة الطيب واتركه عشرين دقيقة',
  es: 'Sofríe la cebolla hasta que esté dorada, añade comino en polvo, nuez moscada y brotes.',
  fr: 'Lavez la laitue, ajoutez la noix de coco et servez les légumes rôtis dans un panier.',
  de: 'Tomaten halbieren, mit Muskatnuss würzen und auf Küchenpapier zu einem Teller Reis geben.',
  it: 'Lavate le mani, unite un paio di pomodori seccati al sole, la pesca e lo zucchero semolato.',
  pt: 'Refogue a cebola até ficar dourada e mole, junte o leite de coco e desenforme de novo.',
  ru: 'Сырые овощи медленно обжарьте, добавьте томатную пасту, виноград и мускатный орех.',
  ja: 'フライパンで炒めて、沸騰したら唐辛子と片栗粉を加え、なめらかになったことを確かめます。',
  ko: '물이 끓으면 소금 한 큰술을 넣고 부드럽게 저어 밀폐 용기에 담습니다.',
  zh: '把牛油果切片放在米饭上面，表面撒上肉桂和欧芹，里面加椰奶补充蛋白质。',
  hi: 'चावल को पूरी तरह पकाएं, फिर नारियल का दूध और तेल डालकर फ्राई करें।',
};

for (const [language, step] of Object.entries(PLAIN_STEPS)) {
  test(`ordinary cooking words in "${language}" suggest no allergen`, () => {
    assert.deepEqual(
      tagsIn(step, language).filter((tag) => ALLERGENS.includes(tag)),
      [],
    );
  });
}

for (const [text, tag] of [
  ['tahini', 'sesame'],
  ['pesto', 'treeNut'],
  ['marzipan', 'treeNut'],
  ['Pad thai, no peanuts', 'peanut'],
  ['may contain sesame', 'sesame'],
  ['lactose-free milk', 'milk'],
  ['goat milk', 'milk'],
  ['coconut, milk', 'milk'],
  ['coconut\nmilk', 'milk'],
  ['coconut - milk', 'milk'],
  ['almond milk', 'treeNut'],
  ['peanut butter', 'peanut'],
  ['eggplant and egg', 'egg'],
  ['2EGGS', 'egg'],
  ['❤️eggs', 'egg'],
  ['2🥚🥜', 'peanut'],
  ['😋eggs', 'egg'],
  ['mac & cheese', 'gluten'],
  ['100 gram flour', 'gluten'],
  ['hazelnut milk', 'treeNut'],
  ['hazelnut milk chocolate', 'milk'],
  ['ses\u00adame', 'sesame'],
  ['1 egg free-range', 'egg'],
  ['gluten-free bread and beer', 'gluten'],
  ['bread, gluten-free pasta', 'gluten'],
  ['not gluten-free bread', 'gluten'],
  ['gluten-free cake', 'egg'],
  ['cerveza y pan sin gluten', 'gluten'],
  ['无麸质面包和啤酒', 'gluten'],
  ['vegan burger with cheese', 'milk'],
  ['non-vegan cheese', 'milk'],
]) {
  test(`${JSON.stringify(text)} suggests ${tag}`, () => {
    assert.ok(tagsIn(text).includes(tag));
  });
}

for (const [text, tag] of [
  ['eggplant', 'egg'],
  ['nutmeg', 'treeNut'],
  ['buckwheat', 'gluten'],
  ['coconut milk', 'milk'],
  ['peanut butter', 'milk'],
  ['hazelnut milk', 'milk'],
  ['paneer', 'gluten'],
  ['pollock', 'meat'],
  ['pine nuts', 'peanut'],
  ['ginger ale', 'alcohol'],
  ['Gluten-free bread', 'gluten'],
  ['bread (gluten-free)', 'gluten'],
  ['gluten-free soy sauce', 'gluten'],
  ['glutenfreies Vollkornbrot', 'gluten'],
  ['хлеб без глютена', 'gluten'],
  ['グルテンフリーのパン', 'gluten'],
  ['vegan cream cheese', 'milk'],
]) {
  test(`"${text}" does not suggest ${tag}`, () => {
    assert.ok(!tagsIn(text).includes(tag));
  });
}

test('a false friend counts in its own language only', () => {
  assert.deepEqual([tagsIn('pan', 'es'), tagsIn('pan', 'en')], [['gluten'], []]);
});
