import {foldText} from './text.js';

/** The notes that stand for each accord, comma-separated. */
const NOTES_BY_ACCORD = {
  aldehydic: 'aldehydes',
  almond: 'almond, amaretto, heliotrope, macaron',
  amber: 'amber, ambergris, amberwood, ambroxan, cetalox, labdanum',
  animalic: 'castoreum, civet, hyraceum',
  aquatic: 'calone, cucumber, lotus, rain, sea, seaweed, water, water lily',
  aromatic:
    'absinthe, anise, artemisia, cypress, eucalyptus, fir, myrtle, pine, rosemary, sage',
  balsamic: 'balsam, benzoin, myrrh, opoponax, resin, resins, styrax',
  boozy:
    'bourbon, brandy, champagne, cognac, davana, liqueur, rum, whisky, wine',
  caramel:
    'brown sugar, caramel, creme brulee, dulce de leche, maple, praline, toffee',
  cherry: 'cherry',
  chocolate: 'cacao, chocolate',
  cinnamon: 'cinnamon',
  citrus:
    'bergamot, chinotto, citron, citrus, clementine, grapefruit, kumquat, lemon, lemongrass, lime, mandarin, neroli, orange, petitgrain, pomelo, tangerine, verbena, yuzu',
  coconut: 'coconut, coconut milk, coconut water',
  coffee: 'cappuccino, coffee, espresso, mocha',
  creamy: 'butter, buttercream, cream, milk, panna cotta',
  earthy: 'cypriol, soil, truffle, vetiver',
  floral:
    'blossom, carnation, cyclamen, floral, flower, freesia, hibiscus, hyacinth, lilac, magnolia, mimosa, narcissus, orchid, osmanthus, peony, sweet pea, ylang-ylang',
  'fresh spicy':
    'caraway, coriander, elemi, geranium, gin, ginger, juniper, nutmeg, pepper',
  fruity:
    'apple, apricot, berries, blackberry, blackcurrant, blueberry, cranberry, fig, fruit, fruits, fruity, kiwi, lychee, melon, nectarine, peach, pear, pineapple, plum, pomegranate, quince, raspberry, redcurrant, rhubarb, strawberry, watermelon',
  green:
    'angelica, bamboo, cactus, galbanum, grass, green, ivy, leaf, leaves, mint, peppermint, spearmint',
  herbal:
    'basil, cannabis, chamomile, hay, herbs, oregano, shiso, tarragon, thyme',
  honey: 'beeswax, honey, honeycomb, immortelle',
  incense: 'incense',
  iris: 'carrot seed, iris',
  lavender: 'lavender',
  leather: 'leather, suede',
  mineral: 'flint, gunpowder, ink, metallic, mineral, sand',
  mossy: 'moss, oakmoss',
  musky: 'ambrette, cashmeran, musk',
  nutty: 'chestnut, hazelnut, macadamia, pistachio, sesame, walnut',
  oud: 'oud',
  ozonic: 'air, ozonic, violet leaf',
  patchouli: 'akigalawood, patchouli',
  powdery: 'powder, powdery, rice, talc',
  rose: 'rose, rose water',
  salty: 'salt',
  smoky: 'birch, cade, guaiac wood, smoke, tar',
  soapy: 'cotton, linen, soap',
  sweet: 'cake, candy, dates, liquorice, marshmallow, meringue, sugar',
  tea: 'matcha, mate, tea',
  tobacco: 'tobacco',
  tropical: 'banana, guava, mango, papaya, passion fruit',
  tuberose: 'tuberose',
  vanilla: 'coumarin, tonka bean, vanilla, vanilla orchid',
  violet: 'violet',
  'warm spicy':
    'allspice, cardamom, chilli, clove, cumin, saffron, spice, spices',
  'white floral':
    'frangipani, gardenia, honeysuckle, jasmine, lily, orange blossom, tiare, white flowers',
  woody:
    'amyris, cedar, driftwood, ebony, hinoki, iso e super, mahogany, oak, palo santo, papyrus, rosewood, sandalwood, teak, wood, woods',
};

const ACCORDS_BY_NOTE = new Map(
  Object.entries(NOTES_BY_ACCORD).flatMap(([accord, notes]) =>
    notes.split(', ').map(note => [note, accord]),
  ),
);

/**
 * The accord that a note stands for, or null. An unlisted note is read from its
 * last word back, so "fig leaf" is green and "candied lemon" is citrus.
 */
export function findNoteAccord(note) {
  const name = foldText(note);
  const listedName = [name, ...name.split(' ').reverse()].find(candidate =>
    ACCORDS_BY_NOTE.has(candidate),
  );
  return ACCORDS_BY_NOTE.get(listedName) ?? null;
}
