# Our own collections. A recipe is in one book at most.

- id: the-everyday-lunchbox
  title: The Everyday Lunchbox
  description: Mains and sides that pack well, for a week of lunches made at home.
  credit: Meal Prep Recipe; model-written
  releasedAt: 2026-02-02
  recipeIds:
    - rosemary-focaccia
    - microwave-dhokla
    - spanish-potato-tortilla
    - spaghetti-frittata
    - spanakopita
    - arayes-meat-stuffed-pitta
    - pumpkin-and-cream-cheese-salad
    - japchae
    - sekihan-red-bean-rice
    - celeriac-remoulade

- id: japanese-dishes-to-keep
  title: Japanese Dishes to Keep
  description: Home-style mains and small sides to have waiting in the fridge.
  credit: Meal Prep Recipe; model-written
  releasedAt: 2026-03-30
  recipeIds:
    - nikujaga
    - carrot-shirishiri-with-tuna
    - mackerel-tatsuta
    - miso-cured-tofu-spread
    - harusame-glass-noodle-salad
    - japanese-mushroom-rice
    - turnips-in-thick-dashi-sauce
    - asazuke-lightly-pickled-cabbage
    - matcha-pound-cake
    - bonito-and-sesame-furikake

- id: vegetables-first
  title: Vegetables First
  description: Vegetable sides and salads that make a meal of whatever else you have.
  credit: Meal Prep Recipe; model-written
  releasedAt: 2026-05-25
  recipeIds:
    - bhindi-masala-okra
    - caponata
    - nepali-potato-and-sesame-salad
    - furofuki-daikon-with-miso-sauce
    - izakaya-salted-cabbage
    - sweet-simmered-shiitake
    - shibazuke-style-aubergine-pickle
    - sunomono-cucumber-and-wakame
    - cauliflower-with-tahini-and-pomegranate
    - leeks-vinaigrette

- id: the-microwave-book
  title: The Microwave Book
  description: Dishes cooked from start to finish without the hob or the oven.
  credit: Meal Prep Recipe; model-written
  releasedAt: 2026-07-20
  recipeIds:
    - spinach-with-chickpeas-and-paprika
    - chana-masala
    - gnocchi-alla-sorrentina
    - endless-peppers-with-tuna
    - peperonata
    - prawn-saganaki-with-feta
    - sea-bass-in-acqua-pazza
    - lotus-root-and-edamame-salad
    - sweetcorn-and-butter-rice
    - puttanesca-sauce

- id: bag-it-and-freeze-it
  title: Bag It and Freeze It
  description: Raw kits to put together now and cook on the day you need them.
  credit: Meal Prep Recipe; model-written
  releasedAt: 2026-09-14
  recipeIds:
    - chicken-saltimbocca-kit
    - cauliflower-almond-pasanda-kit
    - cod-chorizo-chickpea-kit
    - beef-birria-kit
    - kuku-paka-kit
    - sicilian-tuna-kit
    - chapli-kebab-kit
    - sticky-barbecue-rib-kit
    - jamaican-curried-lamb-kit
    - chilli-lemongrass-squid-kit

- id: pots-for-cold-days
  title: Pots for Cold Days
  description: Soups, stews and curries that are worth making by the potful.
  credit: Meal Prep Recipe; model-written
  releasedAt: 2026-11-09
  recipeIds:
    - chicken-korma
    - mushroom-do-pyaza
    - kerala-fish-molee
    - japanese-corn-potage
    - ratatouille
    - minestrone
    - chilli-con-carne
    - peposo-peppered-beef
    - pav-bhaji-vegetable-mash
    - lamb-rogan-josh
