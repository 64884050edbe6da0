const list = (text) => text.trim().split(/\s*[|\n]\s*/);

// The parts that invented stories are put together from. {place}, {topic}, {group} and {n} are filled in.
export const PHRASES = {
  en: {
    separator: ' ',
    outlet: 'Invented Wire',
    topics: list(`
      flood defences | school meals | night buses | rail fares | solar farms | hospital staffing | housing permits
      water meters | election rules | earthquake drills | port fees | cycle lanes | museum funding | wildfire patrols
      broadband prices | fishing quotas | airport noise | food labelling | teacher training | recycling targets
      street lighting | vaccine storage | bridge repairs | farm subsidies | tourist taxes | air quality checks
      library hours | pension payments | ferry timetables | drought planning | heat shelters | export licences`),
    groups: list(`
      residents | engineers | farmers | students | nurses | shop owners | auditors | researchers | commuters | unions
      insurers | volunteers | planners | exporters | parents | judges`),
    placedTitles: list(`
      {place} approves {n}-point plan for {topic} | Why {group} in {place} are worried about {topic}
      Review of {topic} in {place} draws {n} responses | {place} to spend {n} million on {topic}
      Talks on {topic} resume in {place} as {group} press for change | {place}: {group} welcome deal on {topic}
      Delay to new {topic} in {place} frustrates {group} | {place} rethinks {topic} after {n}-day trial
      Survey of {n} {group} finds {place} divided over {topic} | What {place} can teach {group} about {topic}`),
    unplacedTitles: list(`
      Report on {topic} lists {n} ways to help {group} | Five questions that {group} are asking about {topic}
      Study of {n} schemes casts doubt on {topic} | New guidance on {topic} follows {n} complaints from {group}`),
    placedSentences: list(`
      Officials in {place} said that the changes to {topic} would begin within {n} days.
      The decision follows months of meetings with {group} across {place}.
      A report published in {place} this week puts the yearly cost at {n} million.`),
    sentences: list(`
      Supporters say that the plan will pay for itself, but {group} want firmer guarantees.
      An earlier attempt to reform {topic} was dropped after {n} objections were filed.
      A public consultation is open until the end of next month. | A final vote is expected before the summer recess.
      About {n} thousand households are likely to notice a difference in the first year.
      Independent analysts called the timetable "ambitious but achievable".
      Spending on {topic} has risen faster than inflation for a decade.
      Representatives of {group} said that they would study the details before responding.`),
  },
  zh: {
    separator: '',
    outlet: '虚构通讯',
    topics: list(`
      防洪工程 | 校园午餐 | 夜间公交 | 铁路票价 | 光伏电站 | 医院人手 | 住房审批 | 智能水表 | 选举规则 | 地震演练 | 港口收费
      自行车道 | 博物馆经费 | 森林防火 | 宽带资费 | 捕捞配额 | 机场噪音 | 食品标签 | 教师培训 | 垃圾分类 | 道路照明 | 疫苗储运
      桥梁维修 | 农业补贴 | 旅游税费 | 空气监测 | 图书馆服务 | 养老金发放 | 渡轮班次 | 抗旱预案 | 避暑场所 | 出口许可`),
    groups: list(
      '居民 | 工程师 | 农户 | 学生 | 护士 | 商户 | 审计人员 | 研究人员 | 上班族 | 工会 | 保险业者 | 志愿者 | 出口商 | 家长',
    ),
    placedTitles: list(`
      {place}出台{n}项措施改进{topic} | {place}{group}为何担心{topic} | {place}就{topic}征求意见，收到{n}份回复
      {place}将为{topic}投入{n}亿元 | 有关{topic}的磋商在{place}重启，{group}呼吁改革 | {place}：{group}欢迎{topic}新方案
      试行{n}天后，{place}重新评估{topic} | 调查{n}名{group}：{place}各界对{topic}看法不一`),
    unplacedTitles: list(`
      报告就{topic}向{group}提出{n}条建议 | 关于{topic}，{group}最关心的五个问题 | 收到{group}{n}宗投诉后，{topic}指引更新`),
    placedSentences: list(`
      {place}有关部门表示，针对{topic}的调整将在{n}天内启动。 | 作出决定之前，{place}已与{group}进行了数月的沟通。
      本周在{place}发布的一份报告估计，每年所需经费约为{n}亿元。`),
    sentences: list(`
      支持者认为方案的收益足以抵消成本，但{group}希望得到更明确的保证。 | 此前一次针对{topic}的改革因收到{n}份反对意见而搁置。
      公开征求意见将持续到下月底，最终表决预计在夏季休会前举行。 | 预计第一年就会有约{n}万户家庭感受到变化。
      独立分析人士认为，这份时间表虽然紧凑，但并非无法完成。 | 过去十年，{topic}方面的支出增速一直高于物价涨幅。
      {group}代表表示，将在仔细研究细节之后再作回应。 | 有关方面承诺每季度公布进展，并邀请第三方进行评估。`),
  },
};
