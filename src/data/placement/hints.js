// country = words that place nothing themselves, but tell namesakes and shared aliases apart:
// "Birmingham" with "sheriff" is in Alabama. A hint in lower case matches in any case.
export const HINTS = `
US = Trump, Biden, Obama, Vance, Rubio, Pelosi, Schumer, McConnell, Hegseth, Kamala Harris, DeSantis, Kavanaugh, Powell
US = sheriff, county, governor, Gov., Sen., Rep., senator, senators, congressman, congresswoman, congressional, justices
US = district attorney, grand jury, federal, interstate, troopers, midterm, midterms, filibuster, bipartisan, statehouse
US = 特朗普, 川普, 拜登, 奥巴马, 欧巴马, 万斯, 范斯, 鲁比奥, 卢比欧, 联邦
US = Police Department, elementary, middle school, school board, school district, County Sheriff, township, downtown
GB = Starmer, Sunak, Farage, Reeves, Badenoch, Boris Johnson, Truss, Corbyn, councillor, councillors, Crown Court, 斯塔默, 施凯尔
GB = motorway, constabulary, Premier League, Reform UK
IN = Modi, Rahul Gandhi, Amit Shah, Kejriwal, crore, lakh, Rs, CJI, AAP, panchayat, 莫迪
PK = Imran Khan, Sharif, Zardari, Bhutto
AU = Jacinta Allan, Daniel Andrews, Minns, Albanese, Dutton, Morrison, AFL, NRL, bushfire, bushfires, Centrelink
NZ = Luxon, Ardern, Hipkins, iwi
CA = Trudeau, Carney, Poilievre, NDP
NG = Tinubu, Buhari, Akpabio, naira, APC, PDP
PH = Marcos, Duterte, barangay
VE = Maduro, Chavez
GE = Georgian Dream, Ivanishvili, Saakashvili, Zourabichvili, Kobakhidze
CN = Xi Jinping, 习近平, 李强, 王毅, 毛宁, 林剑, 郭嘉昆
TW = 赖清德, 蔡英文, 卓荣泰, 林佳龙, 顾立雄, 萧美琴
JP = 高市早苗, 石破茂, 岸田文雄, 安倍晋三, 高市首相, 高市内阁, 高市政权
`;
