// One-character forms of places, and the patterns in which they count. Write them in Simplified characters.
// A pair whose meaning is not the sum of its parts, such as 以巴 or 印巴, belongs in aliases.js.

export const CHARACTERS = `
CN = 中, 华, 陆
US = 美
GB = 英
FR = 法
DE = 德
JP = 日
KR = 韩
KP = 朝
RU = 俄
UA = 乌
IN = 印
AU = 澳
CA = 加
IL = 以
IR = 伊
IT = 意, 义
PH = 菲
VN = 越
TH = 泰
MM = 缅
KH = 柬
SY = 叙
LB = 黎
SA = 沙
TR = 土
MX = 墨
VE = 委
TW = 台
Hong Kong, HK = 港
Shanghai, CN = 沪
Guangdong, CN = 粤
Fujian, CN = 闽
Zhejiang, CN = 浙
Chongqing, CN = 渝
Hebei, CN = 冀
Anhui, CN = 皖
Jiangxi, CN = 赣
Yunnan, CN = 滇
Guizhou, CN = 黔
Hubei, CN = 鄂
Guangzhou, CN = 穗
`;

// These may open a clause with no other support: 俄称, 美拟.
export const DISTINCTIVE = `美, 英, 俄, 乌, 韩, 菲, 澳, 日, 德, 泰, 缅, 柬, 叙, 台, 港, 陆, 沪, 粤, 闽, 浙`;

// The one-character words that may follow those.
export const SHORT_VERBS = `
称, 拟, 批, 促, 吁, 控, 推, 祭, 禁, 将, 再, 传, 对, 与, 遭, 已, 未, 不, 向, 在, 就, 指, 拒, 驳, 袭, 轰, 逮, 砸, 增, 减, 派, 售, 助, 若
前, 新, 多, 首, 又, 仍, 欲, 获, 设, 查, 邀, 盼, 忧, 挺, 现, 爆, 为, 因, 以, 或, 也, 大, 一, 两
`;

// These are so common as words that they need a follower, or a partner from outside this list.
export const EVERYDAY = `中, 以, 加, 意, 义, 法, 越, 朝, 沙, 土, 墨, 委, 黎, 印`;

// Before the character: 访华, 驻美.
export const LEADERS = `访, 赴, 驻, 对, 援, 侵, 反, 亲, 抗, 在, 旅, 来, 涉, 输, 返, 抵, 留, 挺, 友, 批, 全, 犯, 扰`;

// After the character: 日相, 美媒, 英首相.
export const FOLLOWERS = `
首相, 总统, 总理, 副总统, 前总统, 前首相, 外长, 防长, 财长, 外相, 防相, 国务卿, 政府, 官员, 国会, 议会, 议员, 参议员, 众议员, 参院
众院, 外交部, 国防部, 商务部, 财政部, 司法部, 国务院, 大使, 使馆, 特使, 央行, 军方, 海军, 空军, 陆军, 警方, 媒体, 企业, 学者, 专家
民众, 网友, 大选, 当局, 领导人, 代表团, 航母, 军舰, 战机, 海警, 防部, 高官, 选手, 游客, 公民, 民调, 制造业, 经济, 关税, 智库
检方, 法院, 州长, 首都, 东部, 南部, 西部, 北部, 众议院, 参议院, 国王, 王室, 内阁, 执政党, 在野党, 反对派, 航天局, 使领馆, 情报, 士兵
媒, 核, 军, 方, 股, 企, 舰, 籍, 债, 商, 厂, 警, 侨
`;

// Pairs of these characters that are ordinary words or other names.
export const NOT_RUNS = `
乌沙, 墨菲, 沙德, 中华, 华中, 华美, 美华, 英华, 华英, 美德, 德美, 日中, 日台, 加以, 加法, 意义, 法义, 美意, 中意, 陆中, 台中, 朝日, 日华, 越美, 沙土
以德, 以法, 以美, 以日, 以华, 以台, 以港, 以陆, 加美, 加德, 加泰, 加沙, 沙乌, 乌日, 泰德, 德华, 台墨, 陆委, 中委, 港墨, 义美, 华泰
华陆, 陆华, 泰华, 伊美, 伊德, 法华, 印台, 朝华, 菲华, 德意, 义乌, 义德, 中台, 韩德, 黎德, 黎英, 黎美
`;
