export const NON_FOODS = {
  other: [
    {
      names: `foil, parchment = baking paper, greaseproof, wax paper, cling film = cling wrap = plastic wrap,
        kitchen roll = paper towel, toilet roll = toilet paper = loo roll, skewer, toothpick = cocktail stick, twine,
        cheesecloth = cheese cloth, muslin, napkin, tissue, soap, detergent, shampoo, toothpaste, bleach,
        washing powder, bin bag, sandwich bag, hand cream, sun cream, shaving cream, wood chip, charcoal, baking bean,
        pie weight, lolly stick = popsicle stick, cocktail pick, coffee filter, cleaning spray, hair spray, baby oil,
        cat food, dog food, pet food, dog biscuit, dishwasher salt, face cream, body butter, kitchen sponge`,
    },
    // Equipment that is named after a food. Listing it keeps "fish slice" in a step from matching fish.
    {
      names: `cake tin = cake pan, cake tester, cake stand, loaf tin = loaf pan, muffin tin = muffin pan = muffin tray,
        muffin cup, muffin case = muffin liner, cupcake case = cupcake liner, pie dish = pie plate = pie pan = pie tin,
        cookie sheet, cookie cutter = biscuit cutter, cookie scoop, pastry brush, pastry bag, pastry cutter,
        pastry blender, dough hook, dough scraper, bread knife, bread machine, butter knife, steak knife, fish slice,
        fish spatula, egg cup, egg timer, cheese grater, meat thermometer, meat mallet, meat tenderizer, meat grinder,
        candy thermometer, pizza stone, pizza cutter, pizza peel, pizza pan, waffle iron = waffle maker, crepe pan,
        ice cream scoop, ice cream maker = ice cream machine, pudding basin, souffle dish, flan tin, gravy boat,
        stock pot, pasta machine, sandwich press = panini press, sandwich tin, jelly roll pan = swiss roll tin,
        custard cup, milk pan, milk frother, nut milk bag, gratin dish`,
    },
  ],
}
