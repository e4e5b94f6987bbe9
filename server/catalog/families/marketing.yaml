family: marketing
industry: sales_marketing
competencies: [professional_knowledge, results_orientation, customer_focus, communication, planning]
keyTerms:
  en: [audience, brand, positioning, channel, budget, conversion, insight, message, campaign, creative, reach, return, measurement, competitor]
  zh: [受众, 品牌, 定位, 渠道, 预算, 转化, 洞察, 传播, 活动, 创意, 曝光, 回报, 效果, 竞品]
questions:
  - competency: professional_knowledge
    en: Which recent campaign do you admire, and why did it work?
    zh: 最近哪个营销案例让你欣赏？它为什么有效？
  - competency: professional_knowledge
    en: How do you balance long-term brand building with short-term sales?
    zh: 你怎么平衡长期的品牌建设和短期的销售转化？
  - competency: professional_knowledge
    en: How do you make sure that a marketing claim is truthful and lawful?
    zh: 你怎么确保宣传内容真实、合法？
  - competency: results_orientation
    en: How do you show that a result came from your work and not from luck?
    zh: 你怎么证明效果来自你的工作，而不是运气？
  - competency: results_orientation
    en: Tell me about marketing work of yours that underperformed and what you learned.
    zh: 请讲一次效果不佳的营销工作，你从中学到了什么？
  - competency: results_orientation
    en: Your budget is halved but your goal is not. What do you do?
    zh: 预算减半而目标不变，你会怎么做？
  - competency: customer_focus
    en: How do you work out who the audience really is?
    zh: 你怎么弄清目标受众到底是谁？
  - competency: customer_focus
    en: Tell me about a customer insight that changed your approach.
    zh: 请讲一个改变了你做法的消费者洞察。
  - competency: customer_focus
    en: Part of the audience is offended by a message. How do you respond?
    zh: 一部分受众对某条宣传内容很反感，你会怎么应对？
  - competency: communication
    en: How do you sell an idea to a sceptical client or boss?
    zh: 客户或老板心存疑虑时，你怎么说服他接受你的想法？
  - competency: communication
    en: The only feedback you get is that it does not feel right. How do you move on?
    zh: 得到的反馈只有一句“感觉不对”，你怎么往下推进？
  - competency: communication
    en: Sales says that marketing is not helping. How do you handle that conversation?
    zh: 销售说市场工作没有帮助，你会怎么和他们沟通？
  - competency: planning
    en: How do you plan backwards from a fixed launch date?
    zh: 发布日期已定，你怎么倒排工作计划？
  - competency: planning
    en: What must be clear in a brief before you start work?
    zh: 动手之前，需求简报里必须明确哪些内容？
  - competency: planning
    en: A partner misses a deadline days before launch. What is your fallback?
    zh: 上线前几天合作方没能按时交付，你有什么备选方案？
positions:
  - code: marketing-specialist
    title: [Marketing Specialist, 市场专员]
    aliases: [marketing coordinator, marketing executive, marketing assistant, 市场营销, 市场推广, 营销专员, 市场助理]
    task:
      - [running a local promotional campaign, 执行区域推广活动]
      - [producing brochures and sales materials, 制作宣传册等销售物料]
      - [tracking competitors' promotions, 跟踪竞品的推广动态]
      - [arranging a joint promotion with another brand, 落实异业联合推广]
    problem:
      - [a misprint in thousands of leaflets, 大批宣传单印错了信息]
      - [a promotion drawing crowds but no buyers, 推广活动人气高却没成交]
      - [sales teams using outdated materials, 销售还在使用过期的宣传资料]
    tool:
      - [a campaign execution schedule, 推广执行排期表]
      - [the marketing mix, 4P营销组合]
      - [a marketing expense tracker, 市场费用台账]
  - code: marketing-manager
    title: [Marketing Manager, 市场经理]
    aliases: [marketing director, head of marketing, CMO, campaign manager, 市场总监, 营销总监, 市场部负责人]
    competencies: [professional_knowledge, results_orientation, customer_focus, communication, planning, leadership]
    task:
      - [writing the annual marketing plan, 制定年度市场计划]
      - [dividing a budget among marketing channels, 在各营销渠道间分配预算]
      - [choosing an agency through a pitch, 通过比稿选择代理公司]
      - [building a marketing team from scratch, 从零组建市场团队]
    problem:
      - [customer acquisition costs rising every quarter, 获客成本逐季上升]
      - [market share slipping to a newcomer, 市场份额被新品牌蚕食]
      - [a finance team doubting marketing's value, 财务质疑市场投入的价值]
    tool:
      - [marketing mix modelling, 营销组合模型]
      - [segmentation and targeting analysis, STP市场细分分析]
      - [customer lifetime value, 客户终身价值]
  - code: brand-manager
    title: [Brand Manager, 品牌经理]
    aliases: [brand specialist, brand strategist, 品牌策划, 品牌专员, 品牌营销]
    task:
      - [defining a brand's positioning, 提炼品牌定位]
      - [leading a brand refresh, 推进品牌焕新]
      - [planning a co-branded product, 策划品牌联名]
      - [choosing a brand ambassador, 挑选品牌代言人]
    problem:
      - [a brand ambassador caught in a scandal, 品牌代言人曝出负面新闻]
      - [constant discounting cheapening the brand, 频繁打折拉低品牌形象]
      - [a sub-brand eating into the main brand, 子品牌分流主品牌的销量]
    tool:
      - [brand guidelines, 品牌规范手册]
      - [a brand tracking study, 品牌健康度追踪]
      - [a brand house framework, 品牌屋模型]
  - code: digital-advertising-specialist
    title: [Digital Advertising Specialist, 信息流优化师]
    aliases: [paid social specialist, performance marketer, digital marketer, media buyer, Facebook ads, 广告投放, 广告优化师, 投手, 海外投放]
    task:
      - [structuring a new paid social account, 搭建信息流广告账户]
      - [testing ad creatives against each other, 测试不同的广告素材]
      - [scaling a profitable ad set, 给效果好的广告计划放量]
      - [setting up conversion tracking, 配置广告转化回传]
    problem:
      - [a winning creative wearing out, 跑量素材效果衰退]
      - [cheap leads that never convert, 线索便宜但全是无效客户]
      - [a daily budget spent within an hour, 日预算一小时就被花光]
    tool:
      - [Meta or Ocean Engine ad managers, 巨量引擎或Meta广告后台]
      - [lookalike audiences, 相似人群定向]
      - [automated conversion bidding, oCPM智能出价]
  - code: search-advertising-specialist
    title: [Search Advertising Specialist, SEM竞价专员]
    aliases: [PPC specialist, Google Ads specialist, SEM, PPC executive, 竞价推广, 百度推广, 谷歌推广]
    task:
      - [grouping keywords by search intent, 按搜索意图给关键词分组]
      - [adjusting bids by time and region, 按时段与地域调整出价]
      - [writing search ad copy, 撰写搜索广告创意]
      - [matching landing pages to keywords, 为关键词匹配落地页]
    problem:
      - [suspected click fraud on search ads, 搜索广告疑似被恶意点击]
      - [competitors bidding on the brand name, 竞争对手抢投品牌词]
      - [broad match attracting irrelevant searches, 广泛匹配带来大量无关流量]
    tool:
      - [a search terms report, 搜索词报告]
      - [keyword quality scores, 关键词质量度]
      - [a negative keyword list, 否定关键词表]
  - code: seo-specialist
    title: [SEO Specialist, SEO优化师]
    aliases: [search engine optimization, SEO manager, SEO, 网站优化, 网络推广, 谷歌SEO]
    task:
      - [researching keywords for organic traffic, 挖掘自然搜索关键词]
      - [auditing a site's technical SEO, 诊断网站的技术SEO]
      - [earning quality backlinks, 获取高质量外链]
      - [preserving rankings through a site migration, 在网站改版中保住排名]
    problem:
      - [traffic falling after an algorithm update, 算法更新后自然流量大跌]
      - [new pages not being indexed, 新页面迟迟不被收录]
      - [several pages competing for one keyword, 多个页面争抢同一关键词]
    tool:
      - [Google Search Console, 搜索引擎站长平台]
      - [a site crawler, 网站爬取分析工具]
      - [structured data markup, 结构化数据标记]
  - code: copywriter
    title: [Copywriter, 文案策划]
    aliases: [advertising copywriter, content writer, content marketer, 文案, 广告文案, 文案编辑]
    task:
      - [writing a brand slogan, 创作品牌广告语]
      - [turning product features into selling points, 把产品特性写成卖点]
      - [scripting a thirty-second commercial, 撰写三十秒广告脚本]
      - [writing a long-form sales page, 撰写长篇转化文案]
    problem:
      - [a headline struck out by legal review, 标题因违禁词被法务否决]
      - [a client cramming in every selling point, 客户要求塞进所有卖点]
      - [a creative block before a deadline, 截稿在即却没有灵感]
    tool:
      - [a swipe file of strong ads, 优秀文案素材库]
      - [the AIDA formula, AIDA文案模型]
      - [a list of banned advertising claims, 广告禁用词清单]
  - code: public-relations-specialist
    title: [Public Relations Specialist, 公关专员]
    aliases: [PR manager, communications specialist, media relations, PR, communications officer, press officer, publicist, communications manager, internal communications, spokesperson, 公关, 公关经理, 媒介专员, 舆情专员]
    task:
      - [pitching a story to journalists, 向记者推介报道选题]
      - [writing a press release, 撰写企业新闻稿]
      - [preparing an executive for a media interview, 辅导高管接受媒体采访]
      - [drafting a public apology, 起草公开致歉声明]
    problem:
      - [a negative story trending overnight, 负面消息一夜登上热搜]
      - [a reporter calling before the facts are known, 事实未查清记者就来求证]
      - [a media outlet breaking an embargo, 媒体提前发布了约定的消息]
    tool:
      - [a media monitoring service, 舆情监测系统]
      - [a media contact list, 媒体联络名单]
      - [an approved questions and answers sheet, 对外统一口径文档]
  - code: advertising-account-executive
    title: [Advertising Account Executive, 广告客户执行]
    aliases: [agency account manager, account director, AE, 广告AE, 客户主任, 广告客户经理]
    task:
      - [turning a client request into a creative brief, 把客户需求写成创意简报]
      - [presenting creative work to a client, 向客户提案]
      - [quoting for an advertising project, 为广告项目报价]
      - [steering an advertisement through production, 跟进广告的制作与交付]
    problem:
      - [endless rounds of client revisions, 客户没完没了地改稿]
      - [creatives refusing a client's changes, 创意团队拒绝客户的修改]
      - [the client's boss overturning an approved idea, 客户高层推翻已确认的创意]
    tool:
      - [a client contact report, 客户会议确认记录]
      - [an agency job status sheet, 广告项目进度单]
      - [an annual retainer agreement, 年度代理服务合同]
  - code: media-planner
    title: [Media Planner, 媒介策划]
    aliases: [media buyer, media manager, 媒介经理, 媒介购买, 媒介投放]
    task:
      - [choosing the media mix for a launch, 为新品上市制定媒介组合]
      - [negotiating rates with media owners, 与媒体谈判刊例折扣]
      - [selecting outdoor advertising sites, 挑选户外广告点位]
      - [writing a post-campaign media evaluation, 撰写投放结案报告]
    problem:
      - [a publisher under-delivering impressions, 媒体曝光量没有达标]
      - [an ad appearing beside unsuitable content, 广告出现在不当内容旁边]
      - [a booked slot lost at the last minute, 预订的广告位临时被占]
    tool:
      - [reach and frequency curves, 到达率与频次曲线]
      - [third-party ad verification, 第三方广告监测]
      - [a programmatic buying platform, 程序化购买平台]
  - code: market-research-analyst
    title: [Market Research Analyst, 市场调研专员]
    aliases: [market researcher, consumer insights analyst, 市场研究员, 市场分析师, 消费者洞察]
    task:
      - [designing a consumer questionnaire, 设计消费者调查问卷]
      - [moderating a focus group, 主持焦点小组座谈会]
      - [setting sample quotas for a survey, 设定调研的样本配额]
      - [testing a new product concept, 开展新品概念测试]
    problem:
      - [careless or fake survey responses, 问卷中混入大量虚假作答]
      - [stated purchase intent not matching sales, 购买意愿与实际销量不符]
      - [a target group that is hard to reach, 目标受访者很难找到]
    tool:
      - [cross-tabulation in SPSS, SPSS交叉分析]
      - [conjoint analysis, 联合分析法]
      - [retail panel data, 零售监测数据]
  - code: product-marketing-manager
    title: [Product Marketing Manager, 产品营销经理]
    aliases: [PMM, go-to-market manager, GTM, 产品市场经理, 产品推广, GTM经理]
    task:
      - [planning a product's go-to-market, 制定产品上市策略]
      - [writing messaging for different buyers, 为不同买家提炼价值主张]
      - [equipping salespeople to sell a new product, 为销售团队做新品赋能]
      - [recommending a launch price, 提出新品定价建议]
    problem:
      - [a product with no clear differentiator, 产品缺少明显的差异点]
      - [a headline feature slipping past launch, 主打功能赶不上发布会]
      - [customers misunderstanding what the product is for, 客户误解了产品的用途]
    tool:
      - [competitive battle cards, 竞品攻防话术卡]
      - [buyer personas, 买家画像]
      - [customer case studies, 客户成功案例]
  - code: influencer-marketing-specialist
    title: [Influencer Marketing Specialist, 达人营销专员]
    aliases: [influencer manager, KOL specialist, affiliate manager, KOL投放, 达人媒介, 红人营销, 种草投放]
    task:
      - [shortlisting influencers for a brand, 为品牌筛选合作达人]
      - [briefing an influencer without stifling them, 给达人写合作内容要求]
      - [negotiating influencer fees and usage rights, 洽谈达人报价与素材授权]
      - [running a product seeding campaign, 组织产品种草投放]
    problem:
      - [an influencer with bought followers, 合作达人的数据造假]
      - [a sponsored post published without approval, 达人未经审稿就发布]
      - [followers mocking an obvious advertisement, 粉丝嘲讽广告太生硬]
    tool:
      - [an influencer marketplace, 星图或蒲公英平台]
      - [cost per engagement, 单次互动成本]
      - [sponsorship disclosure rules, 商业合作标注规则]
  - code: trade-marketing-specialist
    title: [Trade Marketing Specialist, 渠道营销专员]
    aliases: [shopper marketing, trade marketer, 通路行销, 促销策划, 终端推广, 促销督导]
    task:
      - [designing an in-store promotion, 设计门店促销方案]
      - [setting display standards for retailers, 制定终端陈列标准]
      - [managing temporary in-store promoters, 管理临时促销人员]
      - [verifying distributors' promotion claims, 核销经销商的促销费用]
    problem:
      - [free gifts diverted before reaching shoppers, 促销赠品被渠道截留]
      - [stores not executing the agreed display, 门店没有按约定做陈列]
      - [sales slumping as soon as a promotion ends, 促销一结束销量就下滑]
    tool:
      - [shopper path analysis, 购物者动线分析]
      - [a retail promotion calendar, 渠道促销日历]
      - [store audit photos, 终端稽核照片]
  - code: demand-generation-specialist
    title: [Demand Generation Specialist, B2B获客营销专员]
    aliases: [B2B marketer, field marketing manager, email marketer, 线索运营, 会议营销, 邮件营销]
    task:
      - [hosting a webinar to generate leads, 举办线上研讨会获取线索]
      - [building an email nurture sequence, 设计线索培育邮件]
      - [planning a company's presence at a trade show, 策划企业参展获客]
      - [targeting a list of named accounts, 针对目标企业做定向营销]
    problem:
      - [marketing leads left uncontacted by sales, 市场线索无人跟进]
      - [campaign emails bouncing in large numbers, 营销邮件被大量退信]
      - [a long sales cycle obscuring attribution, 成交周期太长难以归因]
    tool:
      - [a lead scoring model, 线索评分模型]
      - [a marketing automation platform, 营销自动化平台]
      - [a gated white paper, 留资下载的白皮书]
  - code: digital-marketing-specialist
    title: [Digital Marketing Specialist, 数字营销专员]
    aliases: [digital marketer, digital marketing manager, online marketing, email marketing, growth marketer, 网络营销, 网络推广, 线上推广]
    task:
      - [splitting a budget across online channels, 在各线上渠道间分配预算]
      - [planning an online promotion across channels, 策划跨渠道的线上推广]
      - [improving a campaign landing page, 优化推广落地页]
      - [reporting on return by marketing channel, 分析各营销渠道的回报]
    problem:
      - [website traffic rising without more enquiries, 网站流量涨了咨询却没涨]
      - [marketing emails landing in spam, 营销邮件被归入垃圾箱]
      - [two channels claiming the same sale, 两个渠道争同一笔转化的功劳]
    tool:
      - [campaign tracking links, 推广追踪链接]
      - [a website analytics report, 网站流量分析报表]
      - [an email marketing platform, 邮件营销平台]
