# In the order that Discover shows them. A category with a tag or maxMinutes fills itself.
- id: lunchbox
  name: Lunchbox
  tag: lunchbox
- id: quick
  name: 15 minutes or less
  maxMinutes: 15
- id: freezer-kits
  name: Freezer kits
  tag: freezer-prep
- id: microwave-only
  name: Microwave only
  tag: microwave-only
- id: chicken
  name: Chicken and poultry
- id: pork
  name: Pork
- id: beef-and-lamb
  name: Beef and lamb
- id: fish
  name: Fish and seafood
  tag: fish
- id: vegetarian
  name: Vegetarian
  tag: vegetarian
- id: vegan
  name: Vegan
  tag: vegan
- id: vegetable-sides
  name: Vegetable sides
- id: eggs
  name: Eggs
- id: tofu-and-beans
  name: Tofu and beans
- id: rice-and-grains
  name: Rice and grains
- id: pasta-and-noodles
  name: Pasta and noodles
- id: soups
  name: Soups
- id: curries-and-stews
  name: Curries and stews
- id: bakes
  name: Bakes
- id: salads-and-pickles
  name: Salads and pickles
- id: breakfast
  name: Breakfast
- id: sauces-and-dips
  name: Sauces and dips
- id: snacks-and-sweet-things
  name: Snacks and sweet things
- id: japanese
  name: Japanese
- id: korean-and-chinese
  name: Korean and Chinese
- id: south-and-southeast-asian
  name: South and Southeast Asian
- id: mediterranean-and-middle-eastern
  name: Mediterranean and Middle Eastern
- id: the-americas
  name: The Americas
