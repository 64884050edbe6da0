const split = (text) => text.trim().split(/\s*[,\n]\s*/);

// Real places for invented stories, roughly from most often in the news to least.
const COUNTRY_CODES = split(`
US,CN,GB,RU,UA,IN,FR,DE,JP,IL,IR,AU,CA,BR,KR,IT,ES,TR,MX,PK,ZA,NG,EG,ID,SA,PL,AR,PH,TH,VN,SY,IQ,AF,LB,KE,ET,SD,VE,CO
NL,SE,NO,CH,GR,IE,NZ,MY,BD,CL,PE,CU,HT,YE,QA,AE,MA,DZ,TN,LY,GH,SN,ML,NE,SO,UG,TZ,RW,ZW,ZM,MZ,AO,CM,BE,AT,PT,DK,FI,HU
CZ,RO,BG,RS,HR,SK,SI,BY,MD,LT,LV,EE,AM,AZ,KZ,UZ,KG,TJ,TM,MN,NP,LK,KH,LA,KP,OM,KW,BH,CY,MT,IS,AL,ME,MK,EC,BO,PY,UY,GY
SR,PA,CR,NI,HN,SV,GT,BZ,JM,DO,BS,BB,FJ,PG,WS,TO,VU,SB,KI,MV,BT,BN,MG,MU,SC,MW,BW,NA,LS,SZ,GA,BJ,TG,BF,LR,SL,GN,GM,MR
ER,DJ,BI,SS,GL`);

const CITIES = split(`
London 伦敦,New York 纽约,Beijing 北京,Paris 巴黎,Tokyo 东京,Moscow 莫斯科,Kyiv 基辅,Hong Kong 香港,Shanghai 上海
Berlin 柏林,Delhi 德里,Los Angeles 洛杉矶,Sydney 悉尼,Seoul 首尔,Taipei 台北,Brussels 布鲁塞尔,Tehran 德黑兰,Rome 罗马
Istanbul 伊斯坦布尔,Cairo 开罗,Mumbai 孟买,Toronto 多伦多,Madrid 马德里,Chicago 芝加哥,Bangkok 曼谷,Dubai 迪拜
Geneva 日内瓦,Jakarta 雅加达,Manila 马尼拉,Nairobi 内罗毕,Lagos 拉各斯,São Paulo 圣保罗,Mexico City 墨西哥城
San Francisco 旧金山,Shenzhen 深圳,Beirut 贝鲁特,Baghdad 巴格达,Kabul 喀布尔,Warsaw 华沙,Vienna 维也纳,Athens 雅典
Melbourne 墨尔本,Buenos Aires 布宜诺斯艾利斯,Johannesburg 约翰内斯堡,Riyadh 利雅得,Doha 多哈,Dhaka 达卡,Karachi 卡拉奇
Islamabad 伊斯兰堡,Hanoi 河内,Kuala Lumpur 吉隆坡,Guangzhou 广州,Amsterdam 阿姆斯特丹,Dublin 都柏林,Lisbon 里斯本
Stockholm 斯德哥尔摩,Oslo 奥斯陆,Helsinki 赫尔辛基,Copenhagen 哥本哈根,Prague 布拉格,Budapest 布达佩斯,Ankara 安卡拉
Damascus 大马士革,Tel Aviv 特拉维夫,Amman 安曼,Caracas 加拉加斯,Bogotá 波哥大,Lima 利马,Santiago 圣地亚哥,Havana 哈瓦那
Rio de Janeiro 里约热内卢,Ottawa 渥太华,Vancouver 温哥华,Montreal 蒙特利尔,Houston 休斯敦,Miami 迈阿密,Boston 波士顿
Seattle 西雅图,Atlanta 亚特兰大,Dallas 达拉斯,Denver 丹佛,Detroit 底特律,Philadelphia 费城,Las Vegas 拉斯维加斯
Cape Town 开普敦,Addis Ababa 亚的斯亚贝巴,Khartoum 喀土穆,Accra 阿克拉,Dakar 达喀尔,Kinshasa 金沙萨,Abuja 阿布贾
Auckland 奥克兰,Wellington 惠灵顿,Canberra 堪培拉,Brisbane 布里斯班,Perth 珀斯,Adelaide 阿德莱德,Osaka 大阪,Kyoto 京都
Busan 釜山,Pyongyang 平壤,Chengdu 成都,Wuhan 武汉,Chongqing 重庆,Tianjin 天津,Hangzhou 杭州,Nanjing 南京,Xi'an 西安
Barcelona 巴塞罗那,Milan 米兰,Munich 慕尼黑,Frankfurt 法兰克福,Hamburg 汉堡,Zurich 苏黎世,Manchester 曼彻斯特
Edinburgh 爱丁堡,Glasgow 格拉斯哥,Liverpool 利物浦,Birmingham 伯明翰,Belfast 贝尔法斯特,Cardiff 加的夫,Leeds 利兹
Marseille 马赛,Lyon 里昂,Toulouse 图卢兹,Bordeaux 波尔多,Strasbourg 斯特拉斯堡,Nantes 南特,Lille 里尔,Naples 那不勒斯
Venice 威尼斯,Turin 都灵,Genoa 热那亚,Bologna 博洛尼亚,Palermo 巴勒莫,Valencia 巴伦西亚,Seville 塞维利亚,Bilbao 毕尔巴鄂
Porto 波尔图,Rotterdam 鹿特丹,Antwerp 安特卫普,Cologne 科隆,Stuttgart 斯图加特,Leipzig 莱比锡,Dresden 德累斯顿
Bremen 不来梅,Basel 巴塞尔,Bern 伯尔尼,Salzburg 萨尔茨堡,Krakow 克拉科夫,Gdansk 格但斯克,Bratislava 布拉迪斯拉发
Bucharest 布加勒斯特,Sofia 索非亚,Belgrade 贝尔格莱德,Zagreb 萨格勒布,Sarajevo 萨拉热窝,Ljubljana 卢布尔雅那
Tirana 地拉那,Skopje 斯科普里,Thessaloniki 塞萨洛尼基,Minsk 明斯克,Vilnius 维尔纽斯,Riga 里加,Tallinn 塔林
Kharkiv 哈尔科夫,Odesa 敖德萨,Lviv 利沃夫,Dnipro 第聂伯罗,Chisinau 基希讷乌,Gothenburg 哥德堡,Bergen 卑尔根
Reykjavik 雷克雅未克,Saint Petersburg 圣彼得堡,Kazan 喀山,Sochi 索契,Novosibirsk 新西伯利亚,Murmansk 摩尔曼斯克
Yekaterinburg 叶卡捷琳堡,Vladivostok 符拉迪沃斯托克,Irkutsk 伊尔库茨克,Omsk 鄂木斯克,Yakutsk 雅库茨克,Tbilisi 第比利斯
Yerevan 埃里温,Baku 巴库,Astana 阿斯塔纳,Almaty 阿拉木图,Tashkent 塔什干,Samarkand 撒马尔罕,Bishkek 比什凯克
Dushanbe 杜尚别,Ashgabat 阿什哈巴德,Ulaanbaatar 乌兰巴托,Izmir 伊兹密尔,Antalya 安塔利亚,Aleppo 阿勒颇,Mosul 摩苏尔
Basra 巴士拉,Erbil 埃尔比勒,Isfahan 伊斯法罕,Shiraz 设拉子,Tabriz 大不里士,Mashhad 马什哈德,Jeddah 吉达,Mecca 麦加
Abu Dhabi 阿布扎比,Muscat 马斯喀特,Manama 麦纳麦,Aden 亚丁,Haifa 海法,Nicosia 尼科西亚,Lahore 拉合尔,Peshawar 白沙瓦
Quetta 奎达,Kandahar 坎大哈,Herat 赫拉特,Kolkata 加尔各答,Chennai 金奈,Bengaluru 班加罗尔,Hyderabad 海得拉巴,Pune 浦那
Ahmedabad 艾哈迈达巴德,Jaipur 斋浦尔,Lucknow 勒克瑙,Varanasi 瓦拉纳西,Bhopal 博帕尔,Patna 巴特那,Surat 苏拉特
Kathmandu 加德满都,Colombo 科伦坡,Chittagong 吉大港,Thimphu 廷布,Yangon 仰光,Mandalay 曼德勒,Chiang Mai 清迈
Phnom Penh 金边,Vientiane 万象,Ho Chi Minh City 胡志明市,Da Nang 岘港,Surabaya 泗水,Bandung 万隆,Medan 棉兰
Makassar 望加锡,Yogyakarta 日惹,Cebu 宿务,Davao 达沃,Kuching 古晋,Dili 帝力,Yokohama 横滨,Nagoya 名古屋,Sapporo 札幌
Fukuoka 福冈,Kobe 神户,Hiroshima 广岛,Sendai 仙台,Nagasaki 长崎,Naha 那霸,Incheon 仁川,Daegu 大邱,Gwangju 光州
Kaohsiung 高雄,Taichung 台中,Tainan 台南,Hsinchu 新竹,Macau 澳门,Suzhou 苏州,Qingdao 青岛,Dalian 大连,Xiamen 厦门
Shenyang 沈阳,Harbin 哈尔滨,Changchun 长春,Jinan 济南,Zhengzhou 郑州,Changsha 长沙,Hefei 合肥,Fuzhou 福州,Nanchang 南昌
Kunming 昆明,Guiyang 贵阳,Nanning 南宁,Haikou 海口,Sanya 三亚,Lanzhou 兰州,Xining 西宁,Yinchuan 银川,Urumqi 乌鲁木齐
Lhasa 拉萨,Hohhot 呼和浩特,Taiyuan 太原,Shijiazhuang 石家庄,Ningbo 宁波,Wenzhou 温州,Wuxi 无锡,Dongguan 东莞,Foshan 佛山
Zhuhai 珠海,Shantou 汕头,Guilin 桂林,Luoyang 洛阳,Yantai 烟台,Tangshan 唐山,Baotou 包头,Kashgar 喀什,Yichang 宜昌
Xuzhou 徐州,Yangzhou 扬州,Shaoxing 绍兴,Quanzhou 泉州,Mianyang 绵阳,Zunyi 遵义,Liuzhou 柳州,Zhanjiang 湛江,Weifang 潍坊
Alexandria 亚历山大,Luxor 卢克索,Tripoli 的黎波里,Benghazi 班加西,Algiers 阿尔及尔,Casablanca 卡萨布兰卡,Rabat 拉巴特
Marrakesh 马拉喀什,Tangier 丹吉尔,Nouakchott 努瓦克肖特,Bamako 巴马科,Niamey 尼亚美,Ouagadougou 瓦加杜古,Conakry 科纳克里
Freetown 弗里敦,Monrovia 蒙罗维亚,Abidjan 阿比让,Kumasi 库马西,Lomé 洛美,Cotonou 科托努,Kano 卡诺,Ibadan 伊巴丹
Douala 杜阿拉,Yaoundé 雅温得,Libreville 利伯维尔,Brazzaville 布拉柴维尔,Bangui 班吉,Goma 戈马,Lubumbashi 卢本巴希
Luanda 罗安达,Juba 朱巴,Asmara 阿斯马拉,Mogadishu 摩加迪沙,Kampala 坎帕拉,Kigali 基加利,Mombasa 蒙巴萨,Dodoma 多多马
Dar es Salaam 达累斯萨拉姆,Lusaka 卢萨卡,Harare 哈拉雷,Bulawayo 布拉瓦约,Lilongwe 利隆圭,Maputo 马普托,Windhoek 温得和克
Gaborone 哈博罗内,Pretoria 比勒陀利亚,Durban 德班,Antananarivo 塔那那利佛,Port Louis 路易港,San Diego 圣迭戈
New Orleans 新奥尔良,Baltimore 巴尔的摩,Pittsburgh 匹兹堡,Cleveland 克利夫兰,Minneapolis 明尼阿波利斯,Nashville 纳什维尔
Memphis 孟菲斯,Portland 波特兰,Sacramento 萨克拉门托,Salt Lake City 盐湖城,Kansas City 堪萨斯城,Milwaukee 密尔沃基
Cincinnati 辛辛那提,Indianapolis 印第安纳波利斯,San Antonio 圣安东尼奥,Tampa 坦帕,Tucson 图森,Albuquerque 阿尔伯克基
Omaha 奥马哈,Honolulu 檀香山,Anchorage 安克雷奇,Calgary 卡尔加里,Edmonton 埃德蒙顿,Winnipeg 温尼伯,Halifax 哈利法克斯
Guadalajara 瓜达拉哈拉,Monterrey 蒙特雷,Tijuana 蒂华纳,Cancún 坎昆,Acapulco 阿卡普尔科,Puebla 普埃布拉,Managua 马那瓜
Tegucigalpa 特古西加尔巴,San Salvador 圣萨尔瓦多,Panama City 巴拿马城,Port-au-Prince 太子港,Santo Domingo 圣多明各
Kingston 金斯敦,Nassau 拿骚,Medellín 麦德林,Cali 卡利,Cartagena 卡塔赫纳,Maracaibo 马拉开波,Quito 基多,Guayaquil 瓜亚基尔
Cusco 库斯科,Arequipa 阿雷基帕,La Paz 拉巴斯,Cochabamba 科恰班巴,Asunción 亚松森,Montevideo 蒙得维的亚,Rosario 罗萨里奥
Mendoza 门多萨,Valparaíso 瓦尔帕莱索,Antofagasta 安托法加斯塔,Brasília 巴西利亚,Recife 累西腓,Fortaleza 福塔莱萨
Manaus 马瑙斯,Belém 贝伦,Curitiba 库里蒂巴,Porto Alegre 阿雷格里港,Belo Horizonte 贝洛奥里藏特,Paramaribo 帕拉马里博
Hobart 霍巴特,Cairns 凯恩斯,Gold Coast 黄金海岸,Christchurch 克赖斯特彻奇,Dunedin 达尼丁,Suva 苏瓦,Apia 阿皮亚
Port Moresby 莫尔兹比港,Nouméa 努美阿,Honiara 霍尼亚拉,Papeete 帕皮提,Port Vila 维拉港,Tromsø 特罗姆瑟,Aarhus 奥胡斯
Tampere 坦佩雷,Malmö 马尔默,Utrecht 乌得勒支,Ghent 根特,Graz 格拉茨,Brno 布尔诺,Wroclaw 弗罗茨瓦夫,Poznan 波兹南
Varna 瓦尔纳,Dubrovnik 杜布罗夫尼克,Zaragoza 萨拉戈萨,Málaga 马拉加,Verona 维罗纳,Bristol 布里斯托尔,Sheffield 谢菲尔德
Aberdeen 阿伯丁,Nuremberg 纽伦堡,Hanover 汉诺威,Lausanne 洛桑,Grenoble 格勒诺布尔,Montpellier 蒙彼利埃,Bursa 布尔萨
Volgograd 伏尔加格勒,Samara 萨马拉,Khabarovsk 哈巴罗夫斯克,Kaliningrad 加里宁格勒,Bukhara 布哈拉,Pokhara 博克拉
Nagpur 那格浦尔,Amritsar 阿姆利则,Multan 木尔坦,Haiphong 海防,Semarang 三宝垄,Palembang 巨港,Ipoh 怡保,Kumamoto 熊本`);

const [inEnglish, inChinese] = ['en', 'zh'].map((language) => new Intl.DisplayNames(language, { type: 'region' }));
const countries = COUNTRY_CODES.map((code) => ({ en: inEnglish.of(code), zh: inChinese.of(code) }));
const cities = CITIES.map((pair) => ({ en: pair.slice(0, pair.lastIndexOf(' ')), zh: pair.split(' ').at(-1) }));

/** `{ en, zh }` names, with cities and countries taking turns while both last. */
export const RANKED_PLACES = cities.flatMap((city, rank) => (countries[rank] ? [city, countries[rank]] : [city]));
