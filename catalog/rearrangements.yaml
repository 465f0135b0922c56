# Ways to turn a stored dish into another meal. Model-written and not kitchen-tested.

- id: curry-gratin
  title: Curry gratin
  minutes: 25
  suits: [curry]
  except: [sweet, pickle, soup, salad, dip]
  staples: [bread, cheddar]
  steps:
    - Heat the oven to 200 °C. Tear a slice of bread per person into a baking dish.
    - Spoon over the curry and cover with grated cheddar.
    - Bake for about 20 minutes, until it is 74 °C in the centre. Eat at once.

- id: curry-udon
  title: Curry udon
  minutes: 10
  suits: [curry]
  except: [sweet, pickle, soup, salad, rice, noodles, pasta, dip]
  staples: [udon-noodles, water, soy-sauce]
  steps:
    - Put a portion of curry in a saucepan with 200 ml water and 2 tsp soy sauce.
    - Add a pack of udon and simmer for about 5 minutes, stirring, until it is 74 °C in the centre. Eat at once.

- id: curry-turnovers
  title: Curry turnovers
  minutes: 30
  suits: [curry]
  except: [sweet, pickle, soup, salad, rice, noodles, dip]
  staples: [puff-pastry, milk]
  steps:
    - Heat the oven to 200 °C. Cut the puff pastry into 12 cm squares.
    - Put a spoonful of cold curry, without bones or thin sauce, on each. Fold, seal and brush with milk.
    - Bake for about 22 minutes, until puffed and 74 °C in the centre. Eat at once.

- id: coconut-curry-soup
  title: Coconut curry soup
  minutes: 10
  suits: [curry]
  except: [sweet, pickle, soup, salad, dip]
  staples: [coconut-milk, vegetable-stock, lime]
  steps:
    - Put a portion of curry in a saucepan with 100 ml coconut milk and 150 ml vegetable stock.
    - Simmer for about 5 minutes, adding a squeeze of lime, until it is 74 °C in the centre. Eat at once.

- id: pot-pie
  title: Pot pie
  minutes: 35
  suits: [stew, creamy]
  except: [sweet, pickle, soup, salad, pasta, noodles, rice, bake, dip, mash, egg, bread, oats]
  staples: [puff-pastry, milk]
  steps:
    - Heat the oven to 200 °C. Spoon the dish into a small pie dish, leaving out any bones.
    - Cover with puff pastry, cut a slit and brush with milk.
    - Bake for about 28 minutes, until risen and 74 °C in the centre. Eat at once.

- id: stew-with-a-potato-lid
  title: Stew with a potato lid
  minutes: 45
  suits: [stew, mince]
  except:
    [
      sweet,
      pickle,
      soup,
      salad,
      pasta,
      noodles,
      rice,
      bake,
      potato,
      mash,
      dumplings,
      patties,
      bread,
      dip,
    ]
  staples: [potato, butter, water]
  steps:
    - Heat the oven to 200 °C. Boil a chopped potato per person in water for 15 minutes, then mash with butter.
    - Put the dish in a baking dish, with a splash of water if it is dry, and spread the mash on top.
    - Bake for about 25 minutes, until browned and 74 °C in the centre. Eat at once.

- id: stew-into-broth
  title: Stew into broth
  minutes: 12
  suits: [stew]
  except: [sweet, pickle, soup, salad, dip]
  staples: [vegetable-stock, frozen-peas]
  steps:
    - Take out any bones and cut large pieces small.
    - Put in a saucepan with 200 ml vegetable stock and a handful of frozen peas per portion.
    - Simmer for about 6 minutes, until it is 74 °C in the centre. Eat at once.

- id: soup-with-cheese-toasts
  title: Soup with cheese toasts
  minutes: 10
  suits: [soup]
  except: [sweet, pickle, salad]
  staples: [bread, cheddar]
  steps:
    - Toast a slice of bread, cover with grated cheddar and grill until melted.
    - Meanwhile, bring the soup to a simmer, stirring until it is 74 °C throughout.
    - Float the toast on top and eat at once.

- id: rice-and-egg-soup
  title: Rice and egg soup
  minutes: 25
  suits: [soup]
  except: [sweet, pickle, salad, noodles, pasta, rice]
  staples: [rice, water, egg]
  steps:
    - Boil 40 g rice per person in water until tender, then drain.
    - Bring the soup to a simmer with the rice, and stir in a beaten egg.
    - Cook until the egg is set and the soup is 74 °C in the centre. Eat at once.

- id: soup-with-drop-dumplings
  title: Soup with drop dumplings
  minutes: 20
  suits: [soup]
  except: [sweet, pickle, salad]
  staples: [self-raising-flour, butter, water]
  steps:
    - Rub 15 g butter into 50 g self-raising flour, and bind with about 2 tbsp water.
    - Bring the soup to a simmer with a splash of water, and drop in teaspoons of dough.
    - Cover and simmer for 12 minutes, until the dumplings are dry inside and all is 74 °C in the centre. Eat at once.

- id: eggs-in-tomato-sauce
  title: Eggs in tomato sauce
  minutes: 15
  suits: [tomato-sauce]
  except: [sweet, pickle, soup, salad, pasta, rice, noodles, bake, bread, fish-pieces, egg, dip]
  staples: [egg, water, bread]
  steps:
    - Bring the dish to a simmer in a frying pan with a splash of water.
    - Make hollows and crack an egg into each. Toast some bread to go with it.
    - Cover and cook for about 7 minutes, until whites and yolks are set and all is 74 °C in the centre. Eat at once.

- id: pitta-pizza
  title: Pitta pizza
  minutes: 15
  suits: [tomato-sauce]
  except: [sweet, pickle, soup, salad, pasta, rice, noodles, bake, bread, grains, dip]
  staples: [pitta-bread, mozzarella, dried-oregano]
  steps:
    - Heat the oven to 220 °C. Chop any large pieces, leaving out bones.
    - Spread thinly on pitta breads and top with mozzarella and oregano.
    - Bake for about 10 minutes, until bubbling and 74 °C in the centre. Eat at once.

- id: tomato-pasta-bake
  title: Tomato pasta bake
  minutes: 35
  suits: [tomato-sauce]
  except:
    [sweet, pickle, soup, salad, pasta, rice, noodles, bake, bread, grains, potato, curry, dip]
  staples: [penne, water, passata, cheddar]
  steps:
    - Heat the oven to 200 °C. Boil 75 g penne per person in water for 9 minutes and drain.
    - Mix with the dish, without bones, and 100 ml passata per person. Top with grated cheddar.
    - Bake for about 20 minutes, until it is 74 °C in the centre. Eat at once.

- id: creamy-pasta-with-peas
  title: Creamy pasta with peas
  minutes: 15
  suits: [creamy]
  except:
    [
      sweet,
      pickle,
      soup,
      salad,
      pasta,
      rice,
      noodles,
      bake,
      bread,
      grains,
      potato,
      mash,
      curry,
      oats,
      dip,
    ]
  staples: [fusilli, water, frozen-peas, milk]
  steps:
    - Boil 75 g fusilli per person in water, adding a handful of peas for the last 3 minutes. Drain.
    - Add the dish, without bones, and a splash of milk.
    - Stir over a medium heat until it is 74 °C in the centre. Eat at once.

- id: crumb-topped-gratin
  title: Crumb-topped gratin
  minutes: 25
  suits: [creamy, mash]
  except: [sweet, pickle, soup, salad, bread, dip, noodles, oats]
  staples: [dried-breadcrumbs, butter, cheddar]
  steps:
    - Heat the oven to 200 °C. Spread the dish in a shallow baking dish.
    - Scatter with breadcrumbs and grated cheddar, and dot with butter.
    - Bake for about 20 minutes, until crisp and 74 °C in the centre. Eat at once.

- id: mince-tacos
  title: Mince tacos
  minutes: 10
  suits: [mince]
  except:
    [sweet, pickle, soup, salad, rice, grains, pasta, noodles, bake, bread, dumplings, mash, dip]
  staples: [corn-tortilla, lettuce, lime, water]
  steps:
    - Shred some lettuce, cut a lime and warm the tortillas in a dry pan.
    - Stir the mince with a splash of water in the pan until it is 74 °C throughout.
    - Fill the tortillas, add the lettuce and lime, and eat at once.

- id: mince-omelette
  title: Mince omelette
  minutes: 10
  suits: [mince]
  except:
    [sweet, pickle, soup, salad, rice, grains, pasta, noodles, bake, bread, dumplings, mash, dip]
  staples: [egg, vegetable-oil]
  steps:
    - Fry a few spoonfuls of the mince in a little oil for 2 minutes.
    - Pour over 2 beaten eggs and cover.
    - Cook gently until the egg is set and the omelette is 74 °C in the centre. Eat at once.

- id: stuffed-peppers
  title: Stuffed peppers
  minutes: 45
  suits: [mince, grains, rice]
  except: [sweet, pickle, soup, salad, pasta, noodles, bake, bread, dumplings, patties, dip]
  staples: [red-pepper, olive-oil, cheddar]
  steps:
    - Heat the oven to 200 °C. Halve and seed a pepper per person, rub with oil and roast for 15 minutes.
    - Fill with the cold dish and top with grated cheddar.
    - Bake for about 22 minutes, until the filling is 74 °C in the centre. Eat at once.

- id: simmered-egg-rice-bowl
  title: Simmered egg rice bowl
  minutes: 25
  suits: [meat-pieces, tofu]
  except:
    [
      pickle,
      soup,
      salad,
      rice,
      grains,
      pasta,
      noodles,
      bake,
      bread,
      dumplings,
      mash,
      curry,
      stew,
      creamy,
      tomato-sauce,
      cake,
      oats,
      dip,
    ]
  staples: [rice, water, onion, soy-sauce, sugar, egg]
  steps:
    - Boil 75 g rice per person in water until tender, then drain.
    - Simmer half a sliced onion in 100 ml water with 2 tsp soy sauce and 1 tsp sugar for 5 minutes.
    - Add the dish, in boneless slices, and 2 beaten eggs. Cover and cook until the egg is set and all is 74 °C in the centre.
    - Slide onto the rice and eat at once.

- id: quick-fried-noodles
  title: Quick fried noodles
  minutes: 15
  suits: [meat-pieces, tofu, shredded]
  except:
    [
      pickle,
      soup,
      salad,
      rice,
      grains,
      pasta,
      noodles,
      bake,
      bread,
      dumplings,
      mash,
      curry,
      stew,
      creamy,
      tomato-sauce,
      cake,
      oats,
      dip,
    ]
  staples: [egg-noodles, water, cabbage, vegetable-oil, soy-sauce]
  steps:
    - Boil a nest of noodles per person in water and drain. Cut the dish into boneless strips.
    - Stir-fry a handful of shredded cabbage in oil for 3 minutes.
    - Add the strips, noodles and a little soy sauce, and toss until all is 74 °C in the centre. Eat at once.

- id: hot-wrap
  title: Hot wrap
  minutes: 10
  suits: [meat-pieces, patties]
  except:
    [
      pickle,
      soup,
      salad,
      rice,
      grains,
      pasta,
      noodles,
      bake,
      bread,
      dumplings,
      mash,
      curry,
      stew,
      creamy,
      tomato-sauce,
      cake,
      oats,
      dip,
    ]
  staples: [flour-tortilla, lettuce, plain-yoghurt, vegetable-oil]
  steps:
    - Slice the dish, leaving out any bones.
    - Fry in a little oil until it is 74 °C in the centre.
    - Roll up in a tortilla with lettuce and a spoonful of yoghurt, and eat at once.

- id: quesadillas
  title: Quesadillas
  minutes: 12
  suits: [shredded, beans]
  except:
    [sweet, pickle, soup, salad, rice, grains, pasta, noodles, bake, bread, dumplings, mash, dip]
  staples: [flour-tortilla, cheddar]
  steps:
    - Drain off any thin sauce. Spread a thin layer over half a tortilla, add grated cheddar and fold.
    - Cook in a dry pan for about 4 minutes a side, until crisp and 74 °C in the centre. Eat at once.

- id: hot-sandwich-with-slaw
  title: Hot sandwich with slaw
  minutes: 12
  suits: [shredded]
  except:
    [
      sweet,
      pickle,
      soup,
      salad,
      rice,
      grains,
      pasta,
      noodles,
      bake,
      bread,
      dumplings,
      mash,
      curry,
      stew,
      creamy,
      tomato-sauce,
      dip,
    ]
  staples: [crusty-bread, cabbage, mayonnaise, water]
  steps:
    - Shred a handful of cabbage finely and mix with a spoonful of mayonnaise.
    - Stir the dish in a pan with a splash of water until it is 74 °C throughout.
    - Pile into crusty bread with the slaw and eat at once.

- id: loaded-jacket-potato
  title: Loaded jacket potato
  minutes: 20
  suits: [beans, mince, shredded]
  except:
    [sweet, pickle, soup, salad, rice, grains, pasta, noodles, bake, bread, dumplings, mash, dip]
  staples: [potato, plain-yoghurt]
  steps:
    - Prick a large potato and microwave for about 10 minutes, turning once, until soft.
    - Microwave the dish, covered, stirring halfway, until it is 74 °C throughout.
    - Split the potato, fill, top with yoghurt and eat at once.

- id: patty-melt
  title: Patty melt
  minutes: 12
  suits: [patties]
  except:
    [sweet, pickle, soup, salad, rice, grains, pasta, noodles, bake, bread, dumplings, mash, dip]
  staples: [bread, cheddar, butter]
  steps:
    - Slice the patties thinly and put between two slices of bread with cheddar.
    - Butter the outside and fry gently, covered, for about 4 minutes a side, until it is 74 °C in the centre. Eat at once.

- id: patties-in-tomato-sauce
  title: Patties in tomato sauce
  minutes: 18
  suits: [patties]
  except:
    [
      sweet,
      pickle,
      soup,
      salad,
      rice,
      grains,
      pasta,
      noodles,
      bake,
      bread,
      dumplings,
      mash,
      creamy,
      dip,
    ]
  staples: [passata, garlic, olive-oil]
  steps:
    - Soften a sliced clove of garlic in oil, then add 150 ml passata per person.
    - Add the patties, cover and simmer for about 10 minutes, turning once, until they are 74 °C in the centre. Eat at once.

- id: fishcakes
  title: Fishcakes
  minutes: 30
  suits: [fish-pieces]
  except:
    [
      pickle,
      soup,
      salad,
      rice,
      grains,
      pasta,
      noodles,
      bake,
      bread,
      dumplings,
      mash,
      curry,
      stew,
      creamy,
      tomato-sauce,
      cake,
      oats,
      dip,
    ]
  staples: [potato, water, plain-flour, vegetable-oil]
  steps:
    - Boil a chopped potato per person in water for 15 minutes. Drain, mash and spread out to stop it steaming.
    - Flake or chop in the fish, without skin or bones. Shape into thin cakes and dust with flour.
    - Fry straight away in oil for about 4 minutes a side, until they are 74 °C in the centre. Eat at once.

- id: quick-kedgeree
  title: Quick kedgeree
  minutes: 25
  suits: [fish-pieces]
  except:
    [
      pickle,
      soup,
      salad,
      rice,
      grains,
      pasta,
      noodles,
      bake,
      bread,
      dumplings,
      mash,
      curry,
      stew,
      creamy,
      tomato-sauce,
      cake,
      oats,
      dip,
    ]
  staples: [basmati-rice, water, frozen-peas, butter, curry-powder]
  steps:
    - Boil 75 g rice per person in water, adding a handful of peas for the last 3 minutes. Drain.
    - Melt a knob of butter with 1 tsp curry powder, then add the rice and the fish in boneless pieces.
    - Turn gently over the heat until all is 74 °C in the centre. Eat at once.

- id: fish-and-sweetcorn-chowder
  title: Fish and sweetcorn chowder
  minutes: 22
  suits: [fish-pieces]
  except:
    [
      pickle,
      soup,
      salad,
      rice,
      grains,
      pasta,
      noodles,
      bake,
      bread,
      dumplings,
      mash,
      cake,
      oats,
      dip,
    ]
  staples: [potato, sweetcorn, vegetable-stock, milk]
  steps:
    - Simmer a diced potato in 200 ml vegetable stock for 12 minutes, until soft.
    - Add 150 ml milk, a handful of sweetcorn and the fish in boneless pieces.
    - Simmer gently until it is 74 °C in the centre. Eat at once.

- id: tofu-miso-soup
  title: Tofu miso soup
  minutes: 10
  suits: [tofu]
  except:
    [
      sweet,
      pickle,
      soup,
      salad,
      rice,
      grains,
      pasta,
      noodles,
      bake,
      bread,
      dumplings,
      mash,
      curry,
      stew,
      creamy,
      tomato-sauce,
      dip,
    ]
  staples: [water, miso, spring-onion]
  steps:
    - Bring 300 ml water per person to a simmer with a sliced spring onion.
    - Add the dish in small pieces and simmer until they are 74 °C in the centre.
    - Take off the heat, stir in 2 tsp miso and eat at once.

- id: crushed-beans-on-toast
  title: Crushed beans on toast
  minutes: 8
  suits: [beans]
  except:
    [sweet, pickle, soup, salad, rice, grains, pasta, noodles, bake, bread, dumplings, mash, dip]
  staples: [bread, garlic, olive-oil]
  steps:
    - Toast the bread and rub with a cut clove of garlic.
    - Stir the beans in a pan with a little oil, crushing some, until they are 74 °C throughout.
    - Spoon onto the toast and eat at once.

- id: egg-mayonnaise-sandwich
  title: Egg mayonnaise sandwich
  minutes: 5
  suits: [egg]
  except:
    [
      sweet,
      pickle,
      soup,
      salad,
      rice,
      grains,
      pasta,
      noodles,
      bake,
      bread,
      dumplings,
      mash,
      curry,
      stew,
      creamy,
      tomato-sauce,
      meat-pieces,
      mince,
      fish-pieces,
      patties,
      dip,
    ]
  staples: [bread, mayonnaise, black-pepper]
  steps:
    - Chop the cold, firm-cooked egg dish and mix with a spoonful of mayonnaise and some pepper.
    - Spread between slices of bread and eat at once.

- id: breakfast-burrito
  title: Breakfast burrito
  minutes: 8
  suits: [egg]
  except: [sweet, pickle, soup, salad, pasta, noodles, bread, dumplings, dip]
  staples: [flour-tortilla, cheddar, tomato]
  steps:
    - Chop the dish and microwave, covered, until it is 74 °C in the centre.
    - Roll up in a tortilla with grated cheddar and chopped tomato, and eat at once.

- id: toasted-egg-muffin
  title: Toasted egg muffin
  minutes: 8
  suits: [egg]
  except:
    [sweet, pickle, soup, salad, rice, grains, pasta, noodles, bake, bread, dumplings, mash, dip]
  staples: [english-muffin, butter]
  steps:
    - Split, toast and butter an English muffin.
    - Slice the dish, so that no egg is whole, and microwave, covered, until it is 74 °C in the centre.
    - Fill the muffin and eat at once.

- id: egg-fried-rice
  title: Egg fried rice
  minutes: 10
  suits: [rice]
  except: [sweet, pickle, soup, salad, creamy, dip]
  staples: [egg, frozen-peas, vegetable-oil, spring-onion]
  steps:
    - Scramble an egg in oil until set, and push it to one side.
    - Add the rice, straight from the fridge, with a handful of peas and a sliced spring onion.
    - Stir-fry for about 5 minutes, until all is 74 °C in the centre. Eat at once.

- id: omelette-rice
  title: Omelette rice
  minutes: 12
  suits: [rice]
  except: [sweet, pickle, soup, salad, dip]
  staples: [egg, butter, ketchup]
  steps:
    - Stir the rice in a pan with a little butter until it is 74 °C throughout, then mound on a plate.
    - Cook 2 beaten eggs in more butter as a thin omelette, until set.
    - Lay it over the rice, add a stripe of ketchup and eat at once.

- id: savoury-rice-porridge
  title: Savoury rice porridge
  minutes: 18
  suits: [rice]
  except: [sweet, pickle, soup, salad, dip]
  staples: [vegetable-stock, ginger, spring-onion]
  steps:
    - Bring 350 ml vegetable stock per portion to the boil with a little shredded ginger and spring onion.
    - Add the rice and simmer for 12 minutes, stirring, until thick and 74 °C in the centre. Eat at once.

- id: grain-fritters
  title: Grain fritters
  minutes: 15
  suits: [grains]
  except: [sweet, pickle, soup, salad, bread, dip]
  staples: [egg, plain-flour, vegetable-oil]
  steps:
    - Chop any large pieces. Mix a portion with an egg and 2 tbsp flour.
    - Fry flattened spoonfuls in oil for about 3 minutes a side, until the egg is set and they are 74 °C in the centre. Eat at once.

- id: grain-and-spinach-soup
  title: Grain and spinach soup
  minutes: 10
  suits: [grains]
  except: [sweet, pickle, soup, salad, bread, dip]
  staples: [vegetable-stock, spinach, lemon]
  steps:
    - Bring 300 ml vegetable stock per portion to the boil.
    - Add the dish, a handful of spinach and a squeeze of lemon, and simmer until it is 74 °C in the centre. Eat at once.

- id: pasta-frittata
  title: Pasta frittata
  minutes: 18
  suits: [pasta]
  except: [sweet, pickle, soup, salad, dip]
  staples: [egg, cheddar, olive-oil]
  steps:
    - Chop a portion of pasta and mix with 2 beaten eggs and some grated cheddar.
    - Cook gently in an oiled ovenproof pan for 6 minutes.
    - Finish under the grill, until the egg is set and it is 74 °C in the centre. Eat at once.

- id: crisp-topped-pasta
  title: Crisp-topped pasta
  minutes: 25
  suits: [pasta]
  except: [sweet, pickle, soup, salad, dip]
  staples: [milk, mozzarella, dried-breadcrumbs]
  steps:
    - Heat the oven to 200 °C. Loosen the pasta with a splash of milk in a baking dish.
    - Top with torn mozzarella and breadcrumbs.
    - Bake for about 20 minutes, until golden and 74 °C in the centre. Eat at once.

- id: noodle-pancake
  title: Noodle pancake
  minutes: 15
  suits: [noodles]
  except: [sweet, pickle, soup, salad, dip]
  staples: [egg, plain-flour, vegetable-oil]
  steps:
    - Snip a portion of noodles into short lengths and mix with an egg and 1 tbsp flour.
    - Press into an oiled pan and fry for about 5 minutes a side, until the egg is set and it is 74 °C in the centre. Eat at once.

- id: noodles-in-ginger-broth
  title: Noodles in ginger broth
  minutes: 10
  suits: [noodles]
  except: [sweet, pickle, soup, salad, dip]
  staples: [vegetable-stock, ginger, pak-choi]
  steps:
    - Simmer 350 ml vegetable stock with shredded ginger and a sliced pak choi for 3 minutes.
    - Add the noodles and simmer until all is 74 °C in the centre. Eat at once.

- id: hash-with-a-fried-egg
  title: Hash with a fried egg
  minutes: 18
  suits: [potato]
  except:
    [
      sweet,
      pickle,
      soup,
      salad,
      curry,
      stew,
      creamy,
      tomato-sauce,
      pasta,
      rice,
      noodles,
      bread,
      dip,
    ]
  staples: [onion, vegetable-oil, egg]
  steps:
    - Soften half a chopped onion in oil. Add the dish, chopped and without bones, and press flat.
    - Fry, turning now and then, until crisp and 74 °C in the centre.
    - Fry an egg alongside until white and yolk are set. Put it on top and eat at once.

- id: thick-potato-omelette
  title: Thick potato omelette
  minutes: 20
  suits: [potato]
  except:
    [
      sweet,
      pickle,
      soup,
      salad,
      curry,
      stew,
      creamy,
      tomato-sauce,
      pasta,
      rice,
      noodles,
      bread,
      dip,
    ]
  staples: [egg, olive-oil]
  steps:
    - Slice a portion, leaving out any bones, and mix with 3 beaten eggs.
    - Cook gently in a small oiled ovenproof pan for 8 minutes.
    - Finish under the grill, until the egg is set and it is 74 °C in the centre. Eat at once.

- id: bubble-and-squeak
  title: Bubble and squeak
  minutes: 20
  suits: [mash]
  except: [sweet, pickle, soup, salad, dip]
  staples: [cabbage, butter, plain-flour]
  steps:
    - Soften a handful of shredded cabbage in butter. Mix with the cold mash and 1 tbsp flour.
    - Press into the pan with more butter and fry for about 6 minutes a side, until it is 74 °C in the centre. Eat at once.

- id: mash-into-soup
  title: Mash into soup
  minutes: 15
  suits: [mash]
  except: [sweet, pickle, soup, salad, bake, mince, fish-pieces, dip]
  staples: [leek, butter, vegetable-stock]
  steps:
    - Soften a sliced leek in butter for 7 minutes.
    - Whisk in the mash and 250 ml vegetable stock per portion, and simmer until it is 74 °C in the centre. Eat at once.

- id: vegetable-frittata
  title: Vegetable frittata
  minutes: 18
  suits: [cooked-vegetables, greens]
  except:
    [
      sweet,
      pickle,
      soup,
      salad,
      rice,
      grains,
      pasta,
      noodles,
      bake,
      bread,
      dumplings,
      mash,
      curry,
      stew,
      creamy,
      tomato-sauce,
      dip,
    ]
  staples: [egg, cheddar, olive-oil]
  steps:
    - Drain and chop the vegetables. Mix with 2 beaten eggs per person and some grated cheddar.
    - Cook gently in an oiled ovenproof pan for 6 minutes.
    - Finish under the grill, until the egg is set and it is 74 °C in the centre. Eat at once.

- id: vegetable-fritters
  title: Vegetable fritters
  minutes: 15
  suits: [cooked-vegetables, greens]
  except:
    [
      sweet,
      pickle,
      soup,
      salad,
      rice,
      grains,
      pasta,
      noodles,
      bake,
      bread,
      dumplings,
      mash,
      curry,
      stew,
      creamy,
      tomato-sauce,
      dip,
    ]
  staples: [self-raising-flour, water, vegetable-oil]
  steps:
    - Whisk 60 g self-raising flour with 80 ml water, and stir in a portion of the vegetables, drained and chopped.
    - Fry spoonfuls in oil for about 3 minutes a side, until cooked through and 74 °C in the centre. Eat at once.

- id: warm-couscous-bowl
  title: Warm couscous bowl
  minutes: 12
  suits: [cooked-vegetables]
  except:
    [sweet, pickle, soup, salad, rice, grains, pasta, noodles, bake, bread, dumplings, mash, dip]
  staples: [couscous, vegetable-stock, lemon]
  steps:
    - Cover 60 g couscous with 90 ml boiling vegetable stock and leave for 5 minutes.
    - Microwave the vegetables, covered, until they are 74 °C throughout.
    - Fork together with a squeeze of lemon and eat at once.

- id: greens-with-garlic-spaghetti
  title: Greens with garlic spaghetti
  minutes: 15
  suits: [greens]
  except:
    [
      sweet,
      pickle,
      soup,
      salad,
      rice,
      grains,
      pasta,
      noodles,
      bake,
      bread,
      dumplings,
      mash,
      curry,
      stew,
      creamy,
      tomato-sauce,
      dip,
    ]
  staples: [spaghetti, water, garlic, olive-oil]
  steps:
    - Boil 90 g spaghetti per person in water and drain.
    - Fry a sliced clove of garlic in oil, then add the greens, chopped, and the spaghetti.
    - Toss over the heat until all is 74 °C in the centre. Eat at once.

- id: salad-on-cream-cheese-toast
  title: Salad on cream cheese toast
  minutes: 5
  suits: [salad]
  except: [soup, fruit, pasta, noodles, rice, bread]
  staples: [bread, cream-cheese]
  steps:
    - Toast the bread and spread with cream cheese.
    - Drain the cold salad, pile it on top and eat at once.

- id: salad-pitta
  title: Salad pitta
  minutes: 5
  suits: [salad]
  except: [soup, fruit, pasta, noodles, rice, bread]
  staples: [pitta-bread, hummus]
  steps:
    - Toast a pitta, split it and spread with hummus.
    - Drain the cold salad, pack it in and eat at once.

- id: lettuce-cups
  title: Lettuce cups
  minutes: 5
  suits: [salad]
  except: [sweet, soup]
  staples: [lettuce, sesame-seeds, lime]
  steps:
    - Separate, wash and dry some lettuce leaves. Drain the cold salad and cut any long pieces.
    - Spoon into the leaves, add sesame seeds and a squeeze of lime, and eat at once.

- id: chopped-salad-with-chickpeas
  title: Chopped salad with chickpeas
  minutes: 5
  suits: [salad]
  except: [sweet, soup]
  staples: [tinned-chickpeas, cucumber, olive-oil, lemon]
  steps:
    - Rinse half a tin of chickpeas per person and dice some cucumber.
    - Toss with the cold salad, a little oil and a squeeze of lemon, and eat at once.

- id: cheese-and-pickle-sandwich
  title: Cheese and pickle sandwich
  minutes: 5
  suits: [pickle]
  except: [soup]
  staples: [bread, butter, cheddar]
  steps:
    - Drain the pickle well and slice it thinly.
    - Layer with cheddar between slices of buttered bread, and eat at once.

- id: tuna-and-pickle-on-toast
  title: Tuna and pickle on toast
  minutes: 5
  suits: [pickle]
  except: [soup]
  staples: [tinned-tuna, mayonnaise, bread]
  steps:
    - Drain and chop 2 tbsp of the pickle. Mix with a drained tin of tuna and a spoonful of mayonnaise.
    - Toast the bread, pile the tuna on top and eat at once.

- id: rice-bowl-with-pickle
  title: Rice bowl with pickle
  minutes: 20
  suits: [pickle]
  except: [soup]
  staples: [rice, water, cucumber, sesame-seeds]
  steps:
    - Boil 75 g rice per person in water until tender, then drain.
    - Top with the cold pickle, sliced cucumber and sesame seeds, and eat at once.

- id: crunchy-vegetable-wrap
  title: Crunchy vegetable wrap
  minutes: 7
  suits: [dip]
  except: [sweet, soup]
  staples: [flour-tortilla, carrot, cucumber]
  steps:
    - Grate a carrot and cut some cucumber into sticks.
    - Spread a tortilla thickly with the cold dip, roll up with the vegetables and eat at once.

- id: dip-into-dressing
  title: Dip into dressing
  minutes: 7
  suits: [dip]
  except: [sweet, soup]
  staples: [lemon, water, lettuce, tinned-chickpeas]
  steps:
    - Thin 3 tbsp of the dip with lemon juice and cold water until it pours.
    - Toss with torn lettuce and rinsed chickpeas, and eat at once.

- id: saucy-noodles-and-broccoli
  title: Saucy noodles and broccoli
  minutes: 12
  suits: [sauce]
  except: [sweet, soup, rice, grains, pasta, noodles, bake, bread, dumplings, mash]
  staples: [egg-noodles, broccoli, water]
  steps:
    - Boil a nest of noodles and a handful of small broccoli florets in water for 4 minutes, then drain.
    - Add sauce by the spoonful, to taste, and toss over the heat until all is 74 °C in the centre. Eat at once.

- id: roast-vegetables-in-sauce
  title: Roast vegetables in sauce
  minutes: 40
  suits: [sauce]
  except: [sweet, soup]
  staples: [cauliflower, carrot, vegetable-oil]
  steps:
    - Heat the oven to 220 °C. Roast cauliflower florets and sliced carrot in oil for 25 minutes.
    - Toss with enough sauce to coat, and roast for about 5 minutes more, until it is 74 °C in the centre. Eat at once.

- id: crisp-slices-with-tomato-salad
  title: Crisp slices with tomato salad
  minutes: 15
  suits: [bake]
  except: [sweet, pickle, soup, salad, dip]
  staples: [olive-oil, tomato, red-wine-vinegar]
  steps:
    - Slice a tomato and dress with oil and vinegar. Cut the cold bake into 2 cm slices.
    - Fry the slices in oil, covered, for about 4 minutes a side, until they are 74 °C in the centre. Eat at once.

- id: bake-under-a-cheese-crust
  title: Bake under a cheese crust
  minutes: 25
  suits: [bake]
  except: [sweet, pickle, soup, salad, dip]
  staples: [cheddar, dried-breadcrumbs, dijon-mustard]
  steps:
    - Heat the oven to 190 °C. Cut the bake into chunks and put in a small baking dish.
    - Rub grated cheddar and breadcrumbs with a little mustard, and scatter over.
    - Bake for about 20 minutes, until crisp and 74 °C in the centre. Eat at once.

- id: savoury-bread-pudding
  title: Savoury bread pudding
  minutes: 40
  suits: [bread]
  except: [sweet, pickle, soup, salad, fruit, cake, dip]
  staples: [egg, milk, cheddar]
  steps:
    - Heat the oven to 180 °C. Cut a portion into chunks and put in a small baking dish.
    - Pour over an egg beaten with 120 ml milk, top with cheddar and leave for 5 minutes.
    - Bake for about 25 minutes, until the egg is set and it is 74 °C in the centre. Eat at once.

- id: toasted-bread-and-tomato-salad
  title: Toasted bread and tomato salad
  minutes: 15
  suits: [bread]
  except: [sweet, pickle, soup, salad, fruit, cake, dip]
  staples: [olive-oil, tomato, cucumber, red-wine-vinegar]
  steps:
    - Chop a tomato and some cucumber, and dress with oil and vinegar.
    - Cut the bread into chunks and fry in oil until crisp and, with any filling, 74 °C in the centre.
    - Toss together and eat at once.

- id: dumpling-soup
  title: Dumpling soup
  minutes: 12
  suits: [dumplings]
  except: [sweet, pickle, soup, salad, dip]
  staples: [vegetable-stock, spring-onion, spinach]
  steps:
    - Bring 350 ml vegetable stock per person to a simmer with a sliced spring onion.
    - Add the dumplings and a handful of spinach, and simmer for about 5 minutes, until they are 74 °C in the centre. Eat at once.

- id: crisp-dumplings-with-cabbage
  title: Crisp dumplings with cabbage
  minutes: 12
  suits: [dumplings]
  except: [sweet, pickle, soup, salad, stew, dip]
  staples: [vegetable-oil, cabbage, water]
  steps:
    - Fry the dumplings in oil until golden underneath.
    - Add a handful of shredded cabbage and 4 tbsp water, and cover.
    - Steam for about 5 minutes, until the dumplings are 74 °C in the centre. Eat at once.

- id: oat-pancakes
  title: Oat pancakes
  minutes: 15
  suits: [oats]
  except: [pickle, soup, salad, cake, bake, patties, mince, bread]
  staples: [egg, self-raising-flour, milk, butter]
  steps:
    - Mix a portion of the oats with an egg, 3 tbsp self-raising flour and enough milk for a thick batter.
    - Fry spoonfuls in butter for about 3 minutes a side, until the egg is set and they are 74 °C in the centre. Eat at once.

- id: baked-oat-pot
  title: Baked oat pot
  minutes: 30
  suits: [oats]
  except: [pickle, soup, salad, cake, patties, mince, bread]
  staples: [egg, milk, butter]
  steps:
    - Heat the oven to 180 °C and butter a small baking dish.
    - Stir a portion of the oats, broken up if firm, with an egg and 4 tbsp milk, and pour in.
    - Bake for about 22 minutes, until the egg is set and it is 74 °C in the centre. Eat at once.

- id: quick-crumble
  title: Quick crumble
  minutes: 30
  suits: [fruit]
  except:
    [
      pickle,
      soup,
      salad,
      meat-pieces,
      mince,
      shredded,
      fish-pieces,
      curry,
      stew,
      tomato-sauce,
      greens,
      cake,
      bread,
      oats,
      creamy,
      bake,
    ]
  staples: [plain-flour, butter, sugar]
  steps:
    - Heat the oven to 190 °C. Rub 25 g butter into 50 g flour and stir in 1 tbsp sugar.
    - Scatter over a portion of the fruit in a small baking dish.
    - Bake for about 22 minutes, until golden and 74 °C in the centre. Eat at once.

- id: fruit-on-porridge
  title: Fruit on porridge
  minutes: 8
  suits: [fruit]
  except:
    [
      pickle,
      soup,
      salad,
      meat-pieces,
      mince,
      shredded,
      fish-pieces,
      curry,
      stew,
      tomato-sauce,
      greens,
      cake,
      bread,
      oats,
      bake,
    ]
  staples: [rolled-oats, milk]
  steps:
    - Simmer 40 g oats in 250 ml milk for 5 minutes, stirring.
    - Spoon the cold fruit on top and eat at once.

- id: trifle-in-a-glass
  title: Trifle in a glass
  minutes: 8
  suits: [cake]
  except:
    [
      pickle,
      soup,
      salad,
      meat-pieces,
      mince,
      shredded,
      fish-pieces,
      curry,
      stew,
      tomato-sauce,
      greens,
    ]
  staples: [double-cream, raspberry-jam, raspberries]
  steps:
    - Whip 60 ml cream per person to soft peaks.
    - Layer pieces of cake in a glass with jam, raspberries and the cream, and eat at once.

- id: baked-custard-pudding
  title: Baked custard pudding
  minutes: 35
  suits: [cake]
  except:
    [
      pickle,
      soup,
      salad,
      meat-pieces,
      mince,
      shredded,
      fish-pieces,
      curry,
      stew,
      tomato-sauce,
      greens,
    ]
  staples: [egg, milk]
  steps:
    - Heat the oven to 170 °C. Break a portion into a small baking dish.
    - Pour over an egg beaten with 150 ml milk.
    - Bake for about 25 minutes, until the egg is set and it is 74 °C in the centre. Eat at once.

- id: yoghurt-sundae
  title: Yoghurt sundae
  minutes: 5
  suits: [sweet]
  except:
    [
      pickle,
      soup,
      salad,
      meat-pieces,
      mince,
      shredded,
      fish-pieces,
      curry,
      stew,
      tomato-sauce,
      greens,
    ]
  staples: [greek-yoghurt, banana, honey]
  steps:
    - Slice a banana. Break up the cold dish if it is firm.
    - Layer both in a glass with yoghurt, add a little honey and eat at once.

- id: warm-apple-bowl
  title: Warm apple bowl
  minutes: 10
  suits: [sweet]
  except:
    [
      pickle,
      soup,
      salad,
      meat-pieces,
      mince,
      shredded,
      fish-pieces,
      curry,
      stew,
      tomato-sauce,
      greens,
    ]
  staples: [apple, butter, ground-cinnamon]
  steps:
    - Fry a sliced apple in butter with a pinch of cinnamon for 6 minutes, until soft.
    - Put in a bowl, spoon or crumble the cold dish on top, and eat at once.
