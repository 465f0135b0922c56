# One feature starts each week and runs for 32 days, every year, so at least four always show.

- id: soups-for-january
  title: Soups for January
  description: Pots of soup to make once and reheat on the coldest days.
  startsAt: 2026-01-01
  endsAt: 2026-02-01
  yearly: true
  recipeIds:
    - japanese-corn-potage
    - minestrone
    - rasam-pepper-and-tomato-broth
    - pappa-al-pomodoro
    - harira-soup
    - pork-and-chinese-leaf-layer-pot
    - soya-milk-and-sesame-hotpot

- id: a-bag-of-carrots
  title: A bag of carrots
  description: Buy carrots once and cook four dishes side by side, using the oven, the hob and the microwave.
  startsAt: 2026-01-08
  endsAt: 2026-02-08
  yearly: true
  oneSession: true
  recipeIds:
    - gigantes-baked-butter-beans
    - gujarati-carrot-and-peanut-salad
    - moroccan-cumin-carrot-salad
    - french-grated-carrot-salad

- id: a-month-of-plants
  title: A month of plants
  description: Filling main dishes with no meat, fish, dairy or egg.
  startsAt: 2026-01-15
  endsAt: 2026-02-15
  yearly: true
  recipeIds:
    - chana-masala
    - japchae
    - cold-soba-salad-with-edamame
    - pasta-e-ceci
    - baked-falafel
    - tofu-with-grated-turnip
    - ribollita-bread-and-kale-soup

- id: one-cabbage-several-dishes
  title: One cabbage, several dishes
  description: These four dishes all use cabbage, and the cooking is shared between the hob and the microwave.
  startsAt: 2026-01-22
  endsAt: 2026-02-22
  yearly: true
  oneSession: true
  recipeIds:
    - spicy-korean-squid
    - cabbage-and-sardine-steam
    - asazuke-lightly-pickled-cabbage
    - izakaya-salted-cabbage

- id: korean-and-chinese-home-cooking
  title: Korean and Chinese home cooking
  description: Savoury dishes to set around a bowl of rice as the lunar year turns.
  startsAt: 2026-01-29
  endsAt: 2026-03-01
  yearly: true
  recipeIds:
    - xinjiang-cumin-lamb
    - korean-spicy-radish-salad
    - steamed-chicken-shiitake
    - sichuan-garlic-aubergine
    - hot-and-sour-chinese-leaf
    - dakgalbi
    - tteokgalbi

- id: warm-up-with-ginger
  title: Warm up with ginger
  description: One session puts ginger into four dishes, with the work spread across the oven, the hob and the microwave.
  startsAt: 2026-02-05
  endsAt: 2026-03-08
  yearly: true
  oneSession: true
  recipeIds:
    - matsukaze-chicken-loaf
    - ginger-simmered-chicken-livers
    - steamed-aubergine-with-ginger
    - yamagata-chopped-vegetable-relish

- id: slow-winter-stews
  title: Slow winter stews
  description: Stews that taste better after a night in the fridge.
  startsAt: 2026-02-12
  endsAt: 2026-03-15
  yearly: true
  recipeIds:
    - nikujaga
    - chicken-in-almond-and-saffron-sauce
    - ratatouille
    - chilli-con-carne
    - peposo-peppered-beef
    - coq-au-vin
    - buta-daikon

- id: a-sack-of-potatoes
  title: A sack of potatoes
  description: Buy potatoes once and cook four dishes side by side, using the oven, the hob and the microwave.
  startsAt: 2026-02-19
  endsAt: 2026-03-22
  yearly: true
  oneSession: true
  recipeIds:
    - greek-lemon-chicken-and-potatoes
    - batata-harra-chilli-potatoes
    - dalmatian-chard-and-potatoes
    - skordalia-garlic-potato-dip

- id: beans-and-lentils
  title: Beans and lentils
  description: Cheap, filling dishes built on pulses from the cupboard.
  startsAt: 2026-02-26
  endsAt: 2026-03-29
  yearly: true
  recipeIds:
    - spinach-with-chickpeas-and-paprika
    - halloumi-and-lentil-salad
    - sekihan-red-bean-rice
    - tuscan-beans-with-sage
    - dal-makhani
    - lentils-with-sausages
    - chickpea-sundal-with-coconut

- id: leeks-in-late-winter
  title: Leeks in late winter
  description: These four dishes all use leeks, and the cooking is shared between the oven, the hob and the microwave.
  startsAt: 2026-03-05
  endsAt: 2026-04-05
  yearly: true
  oneSession: true
  recipeIds:
    - matsukaze-chicken-loaf
    - niku-miso
    - tofu-pouches-with-leek-miso
    - leeks-in-vinegar-miso

- id: breakfast-is-ready
  title: Breakfast is ready
  description: Make these the night before and there is little to do in the morning.
  startsAt: 2026-03-12
  endsAt: 2026-04-12
  yearly: true
  recipeIds:
    - upma-savoury-semolina
    - banana-bread
    - maldivian-tuna-and-coconut-salad
    - shakshuka-sauce
    - paneer-bhurji-scramble
    - bircher-muesli
    - thepla-fenugreek-flatbreads

- id: open-a-tub-of-miso
  title: Open a tub of miso
  description: One session puts miso into four dishes, with the work spread across the hob and the microwave.
  startsAt: 2026-03-19
  endsAt: 2026-04-19
  yearly: true
  oneSession: true
  recipeIds:
    - mackerel-simmered-in-miso
    - miso-glazed-new-potatoes
    - nabeshigi-miso-aubergine-and-peppers
    - miso-pickled-carrot-sticks

- id: spring-greens
  title: Spring greens
  description: Green vegetables to put beside any main dish as the days lengthen.
  startsAt: 2026-03-26
  endsAt: 2026-04-26
  yearly: true
  recipeIds:
    - shiraae-mashed-tofu-salad
    - spinach-and-corn-butter-saute
    - green-beans-in-sesame-dressing
    - ohitashi-dashi-soaked-greens
    - wakame-and-garlic-stir-fry
    - broccoli-with-wasabi-dressing
    - pak-choi-and-fried-tofu-simmer

- id: a-big-bag-of-spinach
  title: A big bag of spinach
  description: Buy spinach once and cook four dishes side by side, using the hob and the microwave.
  startsAt: 2026-04-02
  endsAt: 2026-05-03
  yearly: true
  oneSession: true
  recipeIds:
    - japchae
    - spinach-and-egg-nori-rolls
    - spinach-and-corn-butter-saute
    - shiraae-mashed-tofu-salad

- id: eggs-for-spring
  title: Eggs for spring
  description: Egg dishes that keep for breakfasts and packed lunches.
  startsAt: 2026-04-09
  endsAt: 2026-05-10
  yearly: true
  recipeIds:
    - spanish-potato-tortilla
    - carrot-shirishiri-with-tuna
    - spaghetti-frittata
    - crab-omelette
    - korean-steamed-egg
    - okonomiyaki
    - oyakodon

- id: a-box-of-eggs
  title: A box of eggs
  description: These four dishes all use eggs, and the cooking is shared between the oven, the hob and the microwave.
  startsAt: 2026-04-16
  endsAt: 2026-05-17
  yearly: true
  oneSession: true
  recipeIds:
    - baked-chicken-katsu
    - chinese-tomato-and-egg
    - nori-and-cheese-egg-spirals
    - japanese-egg-sandwich-filling

- id: fish-for-lighter-evenings
  title: Fish for lighter evenings
  description: Fish and seafood to cook now and eat in the next few days.
  startsAt: 2026-04-23
  endsAt: 2026-05-24
  yearly: true
  recipeIds:
    - sri-lankan-sour-black-pepper-tuna
    - prawn-saganaki-with-feta
    - mackerel-tatsuta
    - sea-bass-in-acqua-pazza
    - salmon-flakes-for-rice
    - kerala-fish-molee
    - sardine-kabayaki

- id: a-bunch-of-spring-onions
  title: A bunch of spring onions
  description: One session puts spring onions into four dishes, with the work spread across the hob and the microwave.
  startsAt: 2026-04-30
  endsAt: 2026-05-31
  yearly: true
  oneSession: true
  recipeIds:
    - tsukune
    - nitsuke-sea-bass
    - aubergine-agebitashi
    - yamagata-chopped-vegetable-relish

- id: a-japanese-lunchbox
  title: A Japanese lunchbox
  description: Japanese dishes that pack neatly beside rice.
  startsAt: 2026-05-07
  endsAt: 2026-06-07
  yearly: true
  recipeIds:
    - endless-peppers-with-tuna
    - lotus-root-and-edamame-salad
    - bonito-and-sesame-furikake
    - mince-stuffed-shiitake
    - salmon-nanbanzuke
    - german-potato-japanese-style
    - miso-pork-and-aubergine

- id: bright-with-lemon
  title: Bright with lemon
  description: Buy lemon once and cook four dishes side by side, using the oven, the hob and the microwave.
  startsAt: 2026-05-14
  endsAt: 2026-06-14
  yearly: true
  oneSession: true
  recipeIds:
    - chicken-tikka-pieces
    - south-indian-lemon-rice
    - nepali-potato-and-sesame-salad
    - black-olive-tapenade

- id: quick-then-outdoors
  title: Quick, then outdoors
  description: Short recipes for days when you would rather not be in the kitchen.
  startsAt: 2026-05-21
  endsAt: 2026-06-21
  yearly: true
  recipeIds:
    - microwave-dhokla
    - harusame-glass-noodle-salad
    - nori-paste-for-rice
    - negi-shio-spring-onion-sauce
    - celeriac-remoulade
    - italian-herb-salsa-verde
    - sunomono-cucumber-and-wakame

- id: a-bunch-of-parsley
  title: A bunch of parsley
  description: These four dishes all use parsley, and the cooking is shared between the oven, the hob and the microwave.
  startsAt: 2026-05-28
  endsAt: 2026-06-28
  yearly: true
  oneSession: true
  recipeIds:
    - baked-falafel
    - hake-in-parsley-sauce-with-peas
    - tabbouleh
    - piyaz-white-bean-salad

- id: picnic-boxes
  title: Picnic boxes
  description: Food that travels well in a cool bag with an ice pack.
  startsAt: 2026-06-04
  endsAt: 2026-07-05
  yearly: true
  recipeIds:
    - rosemary-focaccia
    - spanakopita
    - arayes-meat-stuffed-pitta
    - ensaladilla-potato-and-tuna-salad
    - farinata-chickpea-pancake
    - tofu-hambagu-with-edamame
    - cauliflower-with-tahini-and-pomegranate

- id: peas-from-the-freezer
  title: Peas from the freezer
  description: One session puts frozen peas into four dishes, with the work spread across the oven, the hob and the microwave.
  startsAt: 2026-06-11
  endsAt: 2026-07-12
  yearly: true
  oneSession: true
  recipeIds:
    - keema-with-peas
    - pav-bhaji-vegetable-mash
    - baked-vegetable-samosas
    - irio-pea-and-corn-mash

- id: midsummer-salads
  title: Midsummer salads
  description: Salads that hold up in the fridge, ready for a warm evening.
  startsAt: 2026-06-18
  endsAt: 2026-07-19
  yearly: true
  recipeIds:
    - daikon-and-tuna-salad
    - chicken-and-cucumber-with-plum-dressing
    - potato-matchsticks-with-vinegar
    - dashi-soaked-tomatoes
    - japanese-corn-coleslaw
    - hiyashi-chuka-cold-noodle-box
    - pumpkin-and-cream-cheese-salad

- id: cool-with-cucumber
  title: Cool with cucumber
  description: Buy cucumber once and cook four dishes side by side, using the hob and the microwave.
  startsAt: 2026-06-25
  endsAt: 2026-07-26
  yearly: true
  oneSession: true
  recipeIds:
    - bang-bang-chicken
    - soy-pickled-crunchy-cucumber
    - smashed-cucumber-salad
    - sunomono-cucumber-and-wakame

- id: a-mediterranean-table
  title: A Mediterranean table
  description: Dishes from the Mediterranean and Middle East to put out together and share.
  startsAt: 2026-07-02
  endsAt: 2026-08-02
  yearly: true
  recipeIds:
    - steak-pizzaiola
    - aubergine-parmigiana
    - gnocchi-alla-sorrentina
    - chicken-piccata
    - caponata
    - peperonata
    - tuna-and-cannellini-salad

- id: a-net-of-limes
  title: A net of limes
  description: These four dishes all use lime, and the cooking is shared between the hob and the microwave.
  startsAt: 2026-07-09
  endsAt: 2026-08-09
  yearly: true
  oneSession: true
  recipeIds:
    - vietnamese-caramel-salmon
    - larb-chicken-salad
    - tom-kha-mushroom-soup
    - sri-lankan-beetroot-curry

- id: keep-the-kitchen-cool
  title: Keep the kitchen cool
  description: The microwave does all the cooking, so the hob and oven stay off.
  startsAt: 2026-07-16
  endsAt: 2026-08-16
  yearly: true
  recipeIds:
    - miso-cured-tofu-spread
    - japanese-potato-salad
    - sweetcorn-and-butter-rice
    - puttanesca-sauce
    - garlic-pepper-edamame
    - leeks-vinaigrette
    - cypriot-bulgur-and-tomato-pilaf

- id: too-many-courgettes
  title: Too many courgettes
  description: One session puts courgettes into four dishes, with the work spread across the hob and the microwave.
  startsAt: 2026-07-23
  endsAt: 2026-08-23
  yearly: true
  oneSession: true
  recipeIds:
    - minestrone
    - courgettes-with-mint-and-vinegar
    - mucver-courgette-fritters
    - avial-vegetables-in-yoghurt

- id: the-summer-glut
  title: The summer glut
  description: Ways to use courgettes, aubergines, tomatoes and peppers at their best.
  startsAt: 2026-07-30
  endsAt: 2026-08-30
  yearly: true
  recipeIds:
    - italian-meatballs-in-tomato-sauce
    - shibazuke-style-aubergine-pickle
    - yakiniku-beef-and-peppers
    - baingan-bharta-mashed-aubergine
    - chraime-spicy-tomato-fish
    - ratatouille
    - courgettes-with-mint-and-vinegar

- id: red-peppers-in-season
  title: Red peppers in season
  description: Buy red peppers once and cook four dishes side by side, using the oven, the hob and the microwave.
  startsAt: 2026-08-06
  endsAt: 2026-09-06
  yearly: true
  oneSession: true
  recipeIds:
    - paprika-chicken-and-potato-tray-bake
    - chicken-cacciatore
    - peperonata
    - portuguese-black-eyed-bean-salad

- id: pickles-dips-and-sauces
  title: Pickles, dips and sauces
  description: Small jars that brighten a plain summer plate.
  startsAt: 2026-08-13
  endsAt: 2026-09-13
  yearly: true
  recipeIds:
    - amatriciana-sauce
    - roasted-sesame-dressing
    - yemeni-zhoug-relish
    - baba-ganoush
    - tzatziki
    - nametake-soy-simmered-enoki
    - basil-pesto

- id: late-summer-aubergines
  title: Late summer aubergines
  description: These four dishes all use aubergines, and the cooking is shared between the oven, the hob and the microwave.
  startsAt: 2026-08-20
  endsAt: 2026-09-20
  yearly: true
  oneSession: true
  recipeIds:
    - aubergine-parmigiana
    - fukujinzuke-curry-pickles
    - steamed-aubergine-with-ginger
    - shibazuke-style-aubergine-pickle

- id: back-to-packed-lunches
  title: Back to packed lunches
  description: Main dishes for the lunchbox as school and work start again.
  startsAt: 2026-08-27
  endsAt: 2026-09-27
  yearly: true
  recipeIds:
    - tortellini-and-pesto-salad
    - kuku-sabzi-herb-omelette
    - amritsari-gram-flour-fish
    - microwave-shumai
    - beef-bulgogi
    - teriyaki-chicken-and-broccoli
    - chikuzenni

- id: a-jar-of-sesame-seeds
  title: A jar of sesame seeds
  description: One session puts sesame seeds into four dishes, with the work spread across the oven, the hob and the microwave.
  startsAt: 2026-09-03
  endsAt: 2026-10-04
  yearly: true
  oneSession: true
  recipeIds:
    - nagoya-peppery-wings
    - spicy-simmered-shirataki
    - kinpira-carrot-and-parsnip
    - celery-with-pickled-plum

- id: fill-the-freezer
  title: Fill the freezer
  description: Bag these kits raw now and cook them on a busy autumn night.
  startsAt: 2026-09-10
  endsAt: 2026-10-11
  yearly: true
  recipeIds:
    - chicken-saltimbocca-kit
    - cauliflower-almond-pasanda-kit
    - cod-chorizo-chickpea-kit
    - beef-birria-kit
    - kuku-paka-kit
    - sicilian-tuna-kit
    - chapli-kebab-kit

- id: broccoli-for-the-week
  title: Broccoli for the week
  description: Buy broccoli once and cook four dishes side by side, using the oven, the hob and the microwave.
  startsAt: 2026-09-17
  endsAt: 2026-10-18
  yearly: true
  oneSession: true
  recipeIds:
    - beef-and-broccoli
    - teriyaki-chicken-and-broccoli
    - mini-prawn-and-broccoli-gratins
    - broccoli-with-wasabi-dressing

- id: pasta-and-noodle-nights
  title: Pasta and noodle nights
  description: Bowls of pasta and noodles for when the evenings draw in.
  startsAt: 2026-09-24
  endsAt: 2026-10-25
  yearly: true
  recipeIds:
    - mabo-harusame
    - beef-lasagne
    - lamb-and-orzo-youvetsi
    - napolitan-spaghetti
    - yaki-udon-with-mushrooms
    - hoto-stew
    - pasta-with-broccoli-and-anchovy

- id: autumn-mushrooms
  title: Autumn mushrooms
  description: These four dishes all use mushrooms, and the cooking is shared between the hob and the microwave.
  startsAt: 2026-10-01
  endsAt: 2026-11-01
  yearly: true
  oneSession: true
  recipeIds:
    - hambagu-in-mushroom-sauce
    - mushroom-barley-risotto
    - mushroom-do-pyaza
    - marinated-mushrooms-with-oregano

- id: roots-and-squash
  title: Roots and squash
  description: Autumn's sweet, earthy vegetables take the lead in each of these.
  startsAt: 2026-10-08
  endsAt: 2026-11-08
  yearly: true
  recipeIds:
    - sweet-potato-rice
    - pumpkin-with-minced-chicken-sauce
    - carrot-and-ginger-dressing
    - beetroot-borani-yoghurt-dip
    - daikon-steaks-with-garlic-butter
    - pumpkin-croquettes
    - celeriac-remoulade

- id: chickpeas-from-the-cupboard
  title: Chickpeas from the cupboard
  description: One session puts tinned chickpeas into four dishes, with the work spread across the oven, the hob and the microwave.
  startsAt: 2026-10-15
  endsAt: 2026-11-15
  yearly: true
  oneSession: true
  recipeIds:
    - baked-falafel
    - chickpea-and-sweet-potato-stew
    - spinach-with-chickpeas-and-paprika
    - hummus

- id: curry-season
  title: Curry season
  description: Curries to make by the potful once the clocks go back.
  startsAt: 2026-10-22
  endsAt: 2026-11-22
  yearly: true
  recipeIds:
    - chicken-korma
    - beef-rendang
    - bengali-mustard-fish
    - lamb-rogan-josh
    - tarka-dal
    - goan-pork-vindaloo
    - palak-paneer

- id: smoky-with-paprika
  title: Smoky with paprika
  description: Buy smoked paprika once and cook four dishes side by side, using the oven, the hob and the microwave.
  startsAt: 2026-10-29
  endsAt: 2026-11-29
  yearly: true
  oneSession: true
  recipeIds:
    - paprika-chicken-and-potato-tray-bake
    - garlic-and-paprika-prawns
    - baingan-bharta-mashed-aubergine
    - baba-ganoush

- id: pork-for-dark-evenings
  title: Pork for dark evenings
  description: Pork dishes to cook ahead and warm through on a November night.
  startsAt: 2026-11-05
  endsAt: 2026-12-06
  yearly: true
  recipeIds:
    - tonteki
    - kakuni
    - bifana-garlic-pork
    - caldo-verde-kale-soup
    - mapo-tofu
    - sausage-and-fennel-ragu
    - char-siu

- id: a-jar-of-cumin
  title: A jar of cumin
  description: These four dishes all use ground cumin, and the cooking is shared between the oven, the hob and the microwave.
  startsAt: 2026-11-12
  endsAt: 2026-12-13
  yearly: true
  oneSession: true
  recipeIds:
    - baked-falafel
    - muhammara-pepper-and-walnut-dip
    - moroccan-cumin-carrot-salad
    - kisir-spicy-bulgur-salad

- id: bakes-for-cold-nights
  title: Bakes for cold nights
  description: Savoury dishes from the oven to portion out through the week.
  startsAt: 2026-11-19
  endsAt: 2026-12-20
  yearly: true
  recipeIds:
    - lamb-kofta-in-tahini-sauce
    - bobotie-curried-mince-bake
    - dauphinoise-potatoes
    - musakhan-sumac-chicken-and-onions
    - spanakopita
    - beef-lasagne
    - baked-vegetable-samosas

- id: a-block-of-butter
  title: A block of butter
  description: One session puts butter into four dishes, with the work spread across the oven, the hob and the microwave.
  startsAt: 2026-11-26
  endsAt: 2026-12-27
  yearly: true
  oneSession: true
  recipeIds:
    - butter-soy-scallops-and-corn
    - cod-and-potato-in-butter-soy
    - mini-prawn-and-broccoli-gratins
    - mushrooms-in-ponzu-butter

- id: something-sweet-to-share
  title: Something sweet to share
  description: Sweet things to make ahead of December's visitors.
  startsAt: 2026-12-03
  endsAt: 2027-01-03
  yearly: true
  recipeIds:
    - carrot-halwa
    - matcha-pound-cake
    - pumpkin-and-adzuki-itokoni
    - mitarashi-dango
    - coconut-ladoo
    - daigaku-imo-candied-sweet-potato
    - mushipan-steamed-cakes

- id: plenty-of-garlic
  title: Plenty of garlic
  description: Buy garlic once and cook four dishes side by side, using the oven, the hob and the microwave.
  startsAt: 2026-12-10
  endsAt: 2027-01-10
  yearly: true
  oneSession: true
  recipeIds:
    - gigantes-baked-butter-beans
    - spanish-garlic-chicken
    - loubieh-green-beans-in-tomato
    - gazpacho

- id: cook-now-rest-at-new-year
  title: Cook now, rest at New Year
  description: Main dishes that freeze well, for the days when nobody wants to cook.
  startsAt: 2026-12-17
  endsAt: 2027-01-17
  yearly: true
  recipeIds:
    - chicken-lemon-and-olive-tagine
    - beef-nihari
    - squid-stewed-with-peas
    - misir-wat-spiced-lentils
    - sambar-lentil-and-vegetable-stew
    - rajma-kidney-bean-curry
    - chicken-jalfrezi

- id: a-net-of-onions
  title: A net of onions
  description: These four dishes all use onions, and the cooking is shared between the oven, the hob and the microwave.
  startsAt: 2026-12-24
  endsAt: 2027-01-24
  yearly: true
  oneSession: true
  recipeIds:
    - seekh-kebabs
    - onion-bhajis
    - chakalaka-bean-relish
    - portuguese-black-eyed-bean-salad
