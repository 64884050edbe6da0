// Names that are more often something else than the build can tell from its data.

// These count only with a cue such as "in" or 市, or when the story names their region.
export const CUED_NAMES = `
Nice, Reading, Mobile, Split, Bath, Derby, Darwin, Hamilton, Lincoln, Jackson, Madison, Columbia, Victoria, Male, Kobe
Santos, Regina, Aurora, Salem, Eugene, Chelsea, Windsor, Stanford, Princeton, Berkeley, Hollywood, Bologna, Como, Tours
Jersey, Reunion, Amazonas, Kent, Devon, Savannah, Augusta, Mesa, Leon, Natal, Troy, Tyre, Acre, Hue, Hull, Medina, York
Patagonia, Providence, Georgetown, Sussex, Santa Cruz, Santa Maria, San Juan, Plymouth, Lafayette, Montgomery, Ferguson
朝阳, 大同, 日照, 长治, 开封, 白银, 来宾, 安康, 普洱, 四平, 三明, 中山, 中卫, 东方, 黄山, 泰山, 北海, 河池, 百色, 乐山, 安顺, 保山, 海东
海西, 海北, 黄南, 阿里, 林芝, 山南, 昭通, 通化, 松原, 白山, 白城, 黑河, 辽阳, 新乡, 金华, 金昌, 永州, 吉安, 新余, 安阳, 平凉, 定西
大理, 红河, 文山, 凉山, 黄石, 随州, 鸡西, 宁德, 南平, 玉树, 和田, 兴安, 铁岭, 巴中, 资阳, 达州, 镇江, 丽水, 滨州, 包头, 云浮, 河源, 清远
米兰, 雪梨, 康城, 金边, 新山, 马赛, 里加, 科隆, 加来, 伯恩, 尼斯, 伯斯, 拉法, 德里, 西港, 千叶, 大马, 沙地, 长岛, 九龙, 黑山, 狮子山
Matsuyama, Pushkin, Westfield, Coachella, Bergen, Nelson, Carson, Meridian
`;

// These count only beside the region or country that holds them.
export const QUALIFIED_NAMES = `
March, May, August, Man, Police, Union, Independence, Liberty, Enterprise, Commerce, University, Central, Delta, Metro
Nokia, Toyota, Tesla, Mercedes, Batman, Mars, Jupiter, Saturn, Mercury, Apollo, Eureka, Paradise, Sandy, Arsenal, Everton
Pfizer, Hershey, Corona, Goodyear, Paramount, Marathon, Superior, Centennial, Surprise, Vista, Temple, Mission, Bar
Asia, Africa, Europa, Pacific, Atlantic, Oriental, Olympic, Holiday, Liberal, Federal, Colonial, Imperial, Alliance
Roman, Latina, Latino, Normal, Gay, Bay, Sale, Deal, Best, Most, Along, Of, Wedding, Marks, Boom, Manage, Worms, Harvest
中央, 东北, 西北, 东南, 西南, 北部, 南部, 东部, 西部, 中部, 北方, 南方, 首都, 中心, 新区, 高新区, 城区, 郊区, 市中区, 北区, 南区, 东区, 西区, 中区
派拉蒙, 玉山, 华盛, 联邦, 自由, 独立, 和平, 胜利, 光明, 太平, 长安, 新城, 新市, 东海岸, 西海岸
`;

// name = words that show that it is not the place, wherever they are in the story.
export const OTHER_SENSES = `
Turkey = Thanksgiving, recipe, roast, roasted, gravy, stuffing, poultry, sandwich, burger, brine, leftover, oven, Christmas dinner
Jordan = NBA, N.B.A., sneaker, basketball, Nike, Chicago Bulls
Phoenix = Joker, mythical
Buffalo = herd, bison, sauce, mozzarella, dip, cauliflower
Cork = wine, bottle
Boulder = climber, landslide, rockfall, hiker
Cologne = perfume, fragrance, scent
Queens = drag, king
Mecca = shopper, foodie, bingo
`;
