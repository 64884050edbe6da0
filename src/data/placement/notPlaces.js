// Phrases that contain a place's name, or are one, without being about it. Case and accents are ignored.
export const NOT_PLACES = `
# Too wide to pin
Latin America, Latin American, Latin Americans, South America, South American, South Americans, Central America
Central American, Central Americans, North America, North American, North Americans, Pan American, Americas, Indo-Pacific
Middle East, Far East, Near East, West Africa, East Africa, North Africa, Central Africa, Southern Africa, Global South
West Indies, West Indian, East Coast, West Coast, Gulf Coast, South Asia, Asia Pacific, South Pacific, North Pole, Old World
中东, 中美洲, 拉丁美洲, 南美, 北美, 拉美, 南美洲, 北美洲, 中南美, 中亚, 中欧班列, 东南亚, 东北亚, 印太, 亚太, 印度太平洋, 东加勒比, 中南半岛
新大陆, 欧洲大陆, 非洲大陆, 美洲大陆, 欧亚大陆, 大陆架, 大陆性, 次大陆, 欧陆, 西南非, 东南非, 撒哈拉以南非洲

# People
Paris Hilton, Orlando Bloom, Jack London, Brooklyn Beckham, Sydney Sweeney, Florence Pugh, Florence Nightingale
Cuba Gooding, Israel Adesanya, Israel Folau, America Ferrera, India Arie, Kenya Moore, Kenya Barris, Dakota Johnson
Dakota Fanning, Indiana Jones, Hannah Montana, Joe Montana, French Montana, Tennessee Williams, Virginia Woolf
Georgia O'Keeffe, Whitney Houston, Denzel Washington, George Washington, Kerry Washington, Booker T Washington
Joaquin Phoenix, River Phoenix, Tom Holland, Jools Holland, Irving Berlin, Isaiah Berlin, John Denver, Lloyd Austin
London Breed, Jim Jordan, Air Jordan, Michael B Jordan, Kobe Bryant, Queen Victoria, Victoria Beckham, Victoria's Secret
Princess Charlotte, Queen Charlotte, Tan France, Anatole France, Kathy Ireland, Alyssa Milano
Leonardo da Vinci, Francis of Assisi, Lawrence of Arabia, Captain America, Miss America, Carmen Sandiego, Uncle Sam

# Outlets
France 24, France Presse, Agence France-Presse, Russia Today, India Today, USA Today, US News, China Daily, Arab News
Washington Post, New York Post, New York Daily News, New Yorker, Wall Street Journal, Boston Globe, Jerusalem Post
South China Morning Post, Sydney Morning Herald, Bangkok Post, Jakarta Post, Kyiv Independent, Kyiv Post, Denver Post
Baltimore Sun, Toronto Star, Chicago Sun-Times, St Louis Post-Dispatch, Pittsburgh Post-Gazette, Indian Express
Dallas Morning News, Radio Free Asia, Radio Free Europe, Good Morning America, Hollywood Reporter, Scientific American
British Medical Journal, New England Journal, Channel News Asia, Sky News Australia, Guardian Australia, Us Weekly, GB News
Australian Associated Press, Canadian Press, Press Trust of India, Australian Broadcasting Corporation, Texas Monthly
Irish Independent, Irish Mirror, Irish Sun, Australian Financial Review, Saudi Gazette, Nigerian Tribune, Gulf News
Al Jazeera English, Santa Ana winds, L.A. Times
华尔街日报, 南华早报, 德国之声, 美国之音, 自由亚洲电台, 今日俄罗斯, 今日美国, 法国国际广播电台, 中国新闻社, 中新社, 中新网, 中国网, 新京报
法新社, 美联社, 韩联社, 俄新社, 德新社, 日经新闻, 日经亚洲, 朝日新闻, 朝中社, 日本放送协会, 英国卫报, 英国金融时报, 纽约客, 台视, 中视, 华视
视觉中国, 中国新闻图片网, 中国经济网, 中国证券报, 中国基金报, 中国青年网, 中国网络电视台, 香港01, 香港电台, 台湾英文新闻

# Companies, teams and events
Bank of America, American Express, American Airlines, American Eagle, Texas Instruments, Kentucky Fried Chicken
Boston Dynamics, Boston Consulting, Boston Scientific, Western Union, Canada Goose, Fiji Water, Arizona Iced Tea
Berkshire Hathaway, Philip Morris, Palo Alto Networks, Norwegian Cruise, Royal Caribbean, Zurich Insurance, Munich Re
Alaska Airlines, British American Tobacco, Anglo American, Swiss Re, Oxford English, Oxford Dictionary, Cambridge Analytica
Wells Fargo, Naomi Osaka, Pam Bondi, Jude Bellingham
Manchester United, Manchester City, Man City, Man United, Man Utd, Newcastle United, Leeds United, Leicester City
West Ham, Aston Villa, Nottingham Forest, Crystal Palace, Sheffield Wednesday, Paris Saint-Germain, Bayer Leverkusen
Golden State, Green Bay Packers, Copa America, America's Cup, America's Got Talent, Britain's Got Talent, American Idol
Paris Agreement, Paris climate, Paris accord, Kyoto Protocol, Geneva Convention, Geneva Conventions, Oslo Accords
Warsaw Pact, Rome Statute, Basel III, Bretton Woods, Manhattan Project, Monroe Doctrine, Dublin Regulation
Elon Musk, Art Basel, St Patrick's Day, Turkey Day, Bastille Day, Nazi Germany, Vietnam War, Korean War, Vietnam veteran
皇家马德里, 马德里竞技, 拜仁慕尼黑, 国际米兰, AC米兰, 巴黎圣日耳曼, 巴黎世家, 巴黎欧莱雅, 德州仪器, 德州扑克, 波士顿动力, 美国运通, 美国队长
宁德时代, 贵州茅台, 阿里巴巴, 阿里云, 长安汽车, 美团, 美的, 美光, 英特尔, 英伟达, 英飞凌, 华为, 华硕, 中兴, 中芯, 华纳
泸州老窖, 青岛啤酒, 哈尔滨啤酒, 沙县小吃, 京东, 凯迪拉克, 夸海口, 夸下海口, 出海口, 入海口, 黑山羊
亚马逊, 东海大学, 南亚科, 伦敦布伦特, 国中, 台湾大哥大

# Food, animals, illnesses and figures of speech
French fries, French fry, French toast, French press, French kiss, French door, French doors, French onion, French horn
French manicure, English muffin, English muffins, English breakfast, Dutch oven, Dutch ovens, going Dutch, double Dutch
Dutch elm, Danish pastry, Swiss roll, Swiss Army knife, Swiss chard, Belgian waffle, Belgian waffles, Irish coffee
Turkish bath, Russian roulette, Russian doll, Russian dolls, Spanish flu, German measles, Indian summer, Mexican wave
Mexican standoff, Chinese whispers, Chinese New Year, Chinese checkers, Japanese knotweed, Japanese encephalitis
Brazilian butt, Brazilian wax, Brazilian jiu-jitsu, Brazil nut, Brazil nuts, Brussels sprout, Brussels sprouts, Lima beans
Greek mythology, Greek life, Greek tragedy, American football, American dream, Hawaiian pizza, Hawaiian shirt, pad Thai
Guinea pig, Guinea pigs, Guinea fowl, Guinea worm, cold turkey, wild turkey, roast turkey, turkey dinner, talk turkey
bone china, fine china, china shop, Panama hat, Panama Papers, Bermuda shorts, Bermuda Triangle, Canada geese, Peking duck
Stockholm syndrome, Havana syndrome, West Nile, Lyme disease, Lassa fever, Marburg virus, Marburg disease, Rift Valley fever
Chicken Kiev, Chicken Kyiv, Buffalo wings, Buffalo chicken, Philadelphia cream, Yorkshire pudding, Worcestershire sauce
Dijon mustard, Moscow mule, Singapore sling, Long Island iced tea, Baked Alaska, plaster of Paris, Dubai chocolate
Jerusalem artichoke, Jerusalem artichokes, Cayenne pepper, Lima bean, Manila folder, Manila folders, Manila envelope
Moroccan oil, Indian ink, India ink, India pale ale, Seville oranges, Parma ham, Bologna sandwich, Boston cream, Boston lettuce
London broil, Denver omelette, California roll, New York cheesecake, New York strip, Chicago-style, Philly cheesesteak
Nashville hot, Kobe beef, Sichuan pepper, Sichuan peppercorn, Madras curry, Bombay mix, Vienna sausage, Damascus steel
Venice Commission, Afghan hound, Maltese dog, Irish stew, Irish goodbye, Welsh rarebit
French braid, French windows, French tuck, French bread, French dip, Spanish omelette, Spanish moss, Italian ice, Swiss ball
Chinese cabbage, Chinese medicine, Chinese lantern, Japanese maple, Japanese beetle, Egyptian cotton, Turkish coffee
Dutch courage, Dutch auction, Dutch baby, Russian blue, English rose, Norway spruce, Bulgarian split
Romanian deadlift, Romanian deadlifts, Russian twist, Russian twists, Swedish massage, Thai massage, Cuban sandwich
Helsinki syndrome, Paris syndrome, Jerusalem syndrome, Munich moment, road to Damascus, Rome wasn't built, Norwalk virus
nail polish, shoe polish, Trojan horse, Tasmanian devil, Tasmanian tiger, Bengal tiger, Maine Coon, Siberian husky
Polish your, Polish up, Polish off, Danish pastries, nice man, nice woman, Charlotte Church, Phoenix rising
Mediterranean diet, Portland cement, Oxford comma, Bristol stool, Glasgow coma, Georgian era, Georgian house
发展中国家, 中国结, 中国象棋, 朝阳产业, 朝阳行业, 朝阳群众, 大同小异, 世界大同, 天下大同, 洛阳纸贵, 邯郸学步, 稳如泰山, 有眼不识泰山, 庐山真面目
条条大路通罗马, 罗马数字, 罗马拼音, 罗马不是一天, 滑铁卢, 阿拉伯数字, 香港脚, 德国麻疹, 日本脑炎, 西班牙流感, 荷兰豆, 荷兰猪, 墨西哥卷, 苏丹红
俄罗斯方块, 俄罗斯轮盘, 俄罗斯套娃, 哈密瓜, 普洱茶, 金华火腿, 德州扒鸡, 大理石, 汉堡包, 汉堡王, 汉堡店, 吃汉堡, 牛津词典, 牛津字典, 地中海饮食
地中海贫血, 红海市场, 孙中山, 中山装, 中山大学, 中山医, 世外桃园, 桃园结义, 金门大桥, 金门高粱, 马祖庙, 蒙古包, 蒙古族, 朝鲜族, 俄罗斯族
哈萨克族, 塔吉克族, 朝鲜蓟, 巴西莓, 巴西龟, 海南鸡饭, 上海合作组织, 哥伦比亚大学, 西尼罗, 英文, 英语, 日文, 日语, 韩文, 韩语, 德文, 德语, 法文, 法语
俄语, 俄文, 泰语, 美元, 美金, 英镑, 港元, 港币, 韩元, 澳元, 加元, 泰铢, 美式, 英式, 日式, 法式, 美食, 美照, 美景, 美女, 美妆, 美学, 美容, 美感
韩国瑜, 台积电, 台风, 乌龙, 德比, 日前, 日间, 日均, 日增, 日薪, 港口, 港区, 英雄, 泰勒, 平台, 舞台, 电台, 电视台, 柜台, 站台, 登台, 上台, 下台, 出台
全日, 陆军, 陆空, 陆续, 施加, 伊波拉, 中核, 大西洋, 太平洋, 北极, 滨海, 杜勒斯
包头巾, 龙井茶, 种植园, 彩虹, 喷泉, 林地, 河谷, 海滨, 荷马, 都城, 万象更新, 包罗万象, 森罗万象, Pushkin Museum, Windows NT, Argentine tango
Toyota Tacoma, Toyota Sienna, Hyundai Tucson, Hyundai Santa Fe, Hyundai Kona, Kia Rio, Kia Sedona, Kia Telluride, Seat Ibiza
`;
