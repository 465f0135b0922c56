/**
 * Foods and dishes that a catalog may well lack, and that are a slip of the thumb from one that it
 * has. Knowing them keeps "custard" from being corrected to "mustard", or "batter" to "butter".
 */
export const FOOD_WORDS = `
  abalone aioli almond amaranth anise apple apricot arancini artichoke bacon bagel baguette baklava
  banana barberry barley basil batter bearnaise beignet berry bilberry biscotti biscuit bison bisque
  bitters blackberry blackcurrant blini blueberry borage borscht brains brandy brawn bread bream
  brill brine brioche brisket broccolini broth brownie burger burrata burrito butter butty calamari
  calzone candy cannelloni cannoli caper capon caramel carob cassava cassia cassis caviar celeriac
  celery challah chard cheddar cherry chervil chestnut chicory chive chops chowder churro cider
  citron clams clove cobbler cockle cocoa coffee coley compote congee cookie cordial cornish coulis
  cracker cranberry crayfish cream creamer crepe cress crisp croissant crumble crumpet currant
  custard cutlet daikon dairy damson dates dogfish doughnut duckling dulse durian eclair elderberry
  elderflower endive espresso farfalle farro fennel flapjack flounder fondant fondue fries frittata
  fritter fudge galette gammon gelato gherkin giblets gluten goose gooseberry gouda granita granola
  grape grapefruit gratin gravy greengage grits grouper grouse guava gumbo gurnard haddock haggis
  halibut halva heart herring hominy honey jackfruit jelly jerky kabob kebab kefir kidney kipper
  kohlrabi kumquat lactose lager langoustine lassi latke latte lemon lemonade liquor liquorice liver
  lobster lovage lychee macaron macaroni macaroon mackerel madeira mandarin mango maple marinade
  marmalade marrow marsala marzipan masala matcha matzo melon meringue millet mocha mochi monkfish
  morel mousse muesli muffin mulberry mullet mussel mustard mutton nectarine nettle nougat octopus
  offal oxtail oyster paella pancake pancetta panini papaya parfait parsley parsnip partridge pasta
  paste pastrami pastry pasty patty peach pecan perch perry persimmon pesto pheasant pigeon pilchard
  pizza plaice plantain pollock pomelo poppadom porter potato poussin praline preserves pretzel
  prune punch quail quark quiche quince quinoa rabbit radish raisin raita ramen raspberry redcurrant
  rhubarb ricotta risotto rosti roulade saffron salad salami salmon salsa salsify sambal sambar
  samosa samphire sardine sashimi satay satsuma sausage scallion scallop scampi scone shallot shandy
  shank shark sherbet sherry shortening skate snail snapper sorbet sorrel souffle spelt sprat sprout
  squash squid steak stilton stollen stout strudel sultana sumac sundae sushi swede swordfish tagine
  tahini tamale tamari tamarind tangerine tapas tapioca tartare tempeh tempura terrine toffee
  tomatillo tomato tongue torte tortellini tortilla treacle trifle tripe trout truffle turbot turnip
  venison vodka wafer waffle wasabi watermelon whelk whisky whitebait whiting winkle
`
  .trim()
  .split(/\s+/);
