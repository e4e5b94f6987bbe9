family: internet-operations
industry: internet
competencies: [professional_knowledge, results_orientation, customer_focus, planning, adaptability]
keyTerms:
  en: [retention, engagement, conversion, audience, content, segment, platform, campaign, feedback, metric, review, rule, traffic, experiment]
  zh: [留存, 活跃, 转化, 用户, 内容, 分层, 平台, 活动, 反馈, 指标, 复盘, 规则, 流量, 测试]
questions:
  - competency: professional_knowledge
    en: Which numbers do you look at every day, and what do they tell you?
    zh: 你每天会看哪些数据？它们分别说明什么？
  - competency: professional_knowledge
    en: How do a platform's rules and algorithms shape your daily work?
    zh: 平台的规则和算法是怎样影响你的日常工作的？
  - competency: professional_knowledge
    en: How do you tell healthy activity from numbers that only look good?
    zh: 你怎么区分健康的活跃和虚假的繁荣？
  - competency: results_orientation
    en: Tell me about a metric you improved and exactly what you did.
    zh: 请讲一个你提升过的指标，你具体做了什么？
  - competency: results_orientation
    en: How would you improve your results with no extra budget?
    zh: 没有额外预算，你会怎么提升效果？
  - competency: results_orientation
    en: How do you review a piece of work that missed its target?
    zh: 一项工作没达到目标，你会怎么复盘？
  - competency: customer_focus
    en: How do you get to know the users you work for?
    zh: 你是通过哪些方式了解自己的用户的？
  - competency: customer_focus
    en: Users are publicly criticising a decision you carried out. How do you respond?
    zh: 用户公开批评你执行的一项决定，你会怎么回应？
  - competency: customer_focus
    en: How do you pick out the feedback that is worth acting on?
    zh: 你怎么从大量反馈中挑出值得处理的？
  - competency: planning
    en: How do you balance daily routine with longer projects?
    zh: 你怎么兼顾日常事务和长期项目？
  - competency: planning
    en: How do you prepare for a period of unusually heavy traffic?
    zh: 流量高峰来临之前，你会做哪些准备？
  - competency: planning
    en: How do you turn something that worked once into a repeatable process?
    zh: 你怎么把一次成功的做法沉淀成可复用的流程？
  - competency: adaptability
    en: A platform rule changes overnight and your usual method stops working. What do you do?
    zh: 平台规则一夜之间变了，原来的方法失效，你会怎么办？
  - competency: adaptability
    en: A breaking event suddenly takes over your users' attention. How do you react?
    zh: 突发热点一下子吸引了用户的注意力，你会怎么应对？
  - competency: adaptability
    en: How do you get up to speed on an audience very unlike yourself?
    zh: 面对和自己差别很大的用户群体，你怎么快速进入状态？
positions:
  - code: social-media-specialist
    title: [Social Media Specialist, 新媒体运营]
    aliases: [social media manager, social media coordinator, 公众号运营, 小红书运营, 自媒体运营, 新媒体编辑]
    task:
      - [planning a week of social posts, 策划一周的新媒体选题]
      - [writing headlines and cover text, 打磨推文标题与封面文案]
      - [growing a new account from zero, 从零起一个新账号]
      - [adapting one story for several platforms, 把一篇内容改编到多个平台]
    problem:
      - [an account's reach being restricted, 账号被平台限流]
      - [a mistake in a post already published, 已发布的推文出现错误]
      - [followers growing without any enquiries, 粉丝增长却没有咨询转化]
    tool:
      - [the WeChat official account console, 微信公众号后台]
      - [a social content calendar, 新媒体内容日历]
      - [trending topic charts, 平台热点榜单]
  - code: short-video-operations-specialist
    title: [Short Video Operations Specialist, 短视频运营]
    aliases: [TikTok specialist, YouTube channel manager, 抖音运营, 视频号运营, 快手运营]
    task:
      - [positioning a short video account, 确定短视频账号的定位]
      - [breaking down why a video went viral, 拆解爆款视频]
      - [improving the first three seconds of a video, 优化视频的前三秒]
      - [running a group of related video accounts, 运营短视频账号矩阵]
    problem:
      - [views stuck at a few hundred, 播放量卡在几百上不去]
      - [a video removed for breaking platform rules, 视频因违规被下架]
      - [the face of an account quitting, 账号的出镜人离职]
    tool:
      - [audience retention curves, 视频完播留存曲线]
      - [paid video boosting, DOU+加热工具]
      - [a benchmark account list, 对标账号库]
  - code: content-operations-specialist
    title: [Content Operations Specialist, 内容运营]
    aliases: [content manager, content curator, website editor, content marketing, content strategist, 内容编辑, 网站编辑, 频道运营]
    task:
      - [curating the featured slots on a home page, 编排首页推荐位]
      - [defining what counts as quality content, 制定优质内容标准]
      - [putting together a themed content collection, 策划内容专题]
      - [filling gaps in a content category, 补齐垂类内容供给]
    problem:
      - [clickbait crowding out good content, 标题党挤占优质内容]
      - [good content getting no exposure, 优质内容得不到曝光]
      - [reposted material flooding a channel, 搬运内容充斥频道]
    tool:
      - [a content management system, 内容管理后台]
      - [a content tagging taxonomy, 内容标签体系]
      - [content consumption reports, 内容消费数据报表]
  - code: user-operations-specialist
    title: [User Operations Specialist, 用户运营]
    aliases: [lifecycle marketer, retention specialist, CRM specialist, loyalty manager, 会员运营, 用户运营专员]
    task:
      - [segmenting users by lifecycle stage, 按生命周期给用户分层]
      - [winning back lapsed users, 召回流失用户]
      - [designing a points and levels programme, 设计积分与等级体系]
      - [nudging new users to a first purchase, 引导新用户完成首单]
    problem:
      - [users switching off push notifications, 用户大量关闭推送通知]
      - [high-value members going quiet, 高价值会员逐渐沉默]
      - [coupons going to people who would buy anyway, 优惠券发给了本就会买的人]
    tool:
      - [automated messaging journeys, 自动化触达流程]
      - [user profile tags, 用户画像标签]
      - [a churn warning list, 流失预警名单]
  - code: chat-group-operations-specialist
    title: [Chat Group Operations Specialist, 社群运营]
    aliases: [WeChat group manager, Discord manager, private traffic specialist, 私域运营, 微信群运营, 社群专员]
    task:
      - [starting a new customer chat group, 从零搭建客户社群]
      - [bringing shoppers into private chat channels, 把公域用户引入私域]
      - [running a flash sale inside a group, 组织群内限时团购]
      - [developing core members into group helpers, 培养社群核心成员]
    problem:
      - [a chat group falling silent, 社群变成无人说话的死群]
      - [a competitor poaching group members, 竞争对手混进群里加人]
      - [one complaint setting off the whole group, 一条抱怨引发全群声讨]
    tool:
      - [WeCom customer groups, 企业微信客户群]
      - [a daily group routine, 社群运营SOP]
      - [a social CRM tool, SCRM工具]
  - code: online-community-manager
    title: [Online Community Manager, 社区运营]
    aliases: [community manager, forum manager, 论坛运营, 社区经理, 话题运营]
    task:
      - [seeding a new forum with early members, 为新社区引入种子用户]
      - [writing community guidelines, 制定社区公约]
      - [starting a discussion that members join, 发起有参与度的话题]
      - [managing volunteer moderators, 管理志愿版主团队]
    problem:
      - [veteran members driving away newcomers, 老用户排挤新人]
      - [a feud between two member factions, 两派用户持续骂战]
      - [a community where few people post, 社区里看的人多发的人少]
    tool:
      - [member badges and reputation, 社区勋章与声望体系]
      - [the first-post reply rate, 新人首帖回复率]
      - [a member reporting queue, 用户举报处理后台]
  - code: online-campaign-specialist
    title: [Online Campaign Specialist, 活动运营]
    aliases: [campaign operations, promotion planner, 线上活动策划, 活动运营专员, 营销活动运营]
    task:
      - [designing the mechanics of an in-app campaign, 设计站内活动玩法]
      - [budgeting prizes for an online draw, 测算抽奖活动的奖品预算]
      - [writing unambiguous campaign rules, 撰写没有歧义的活动规则]
      - [securing in-app traffic for a campaign, 为活动争取站内资源位]
    problem:
      - [campaign rewards drained by bots, 活动奖励被脚本刷光]
      - [a wrongly configured prize value, 奖品金额配置错误]
      - [weak participation on opening day, 活动首日参与人数惨淡]
    tool:
      - [a campaign page builder, 活动页面搭建工具]
      - [a campaign launch checklist, 活动上线检查表]
      - [a live participation dashboard, 活动实时数据看板]
  - code: product-operations-specialist
    title: [Product Operations Specialist, 产品运营]
    aliases: [product ops, operations specialist, 互联网运营, 运营专员, 运营助理, App运营]
    task:
      - [driving adoption of a new feature, 推广新上线的功能]
      - [running a beta user programme, 组织产品内测]
      - [turning user feedback into product requests, 把用户反馈整理成需求]
      - [preparing support teams for a release, 向一线团队同步版本变化]
    problem:
      - [a feature tried once and then abandoned, 新功能用户只用一次就放弃]
      - [a wave of one-star app reviews, 应用商店涌入一星差评]
      - [operations requests never reaching the roadmap, 运营需求总是排不上期]
    tool:
      - [in-app guides and pop-ups, 应用内引导与弹窗]
      - [a feedback classification sheet, 用户反馈分类表]
      - [a feature adoption report, 功能渗透率报表]
  - code: content-moderator
    title: [Content Moderator, 内容审核员]
    aliases: [content reviewer, trust and safety agent, 审核专员, 视频审核, 内容审核, 直播审核]
    task:
      - [reviewing a queue of reported videos, 审核被举报的视频]
      - [judging a borderline post in context, 结合语境判定擦边内容]
      - [patrolling live streams for violations, 巡查直播间的违规行为]
      - [re-examining a user's appeal, 复核用户的处罚申诉]
    problem:
      - [a post suggesting someone is in danger, 帖子显示有人面临危险]
      - [coded language used to dodge filters, 用户用暗语规避审核]
      - [a review backlog during a major event, 热点期间待审内容积压]
    tool:
      - [a moderation policy manual, 内容审核标准手册]
      - [machine flagging results, 机审标记结果]
      - [moderation accuracy spot checks, 审核准确率抽检报告]
  - code: trust-and-safety-policy-specialist
    title: [Trust and Safety Policy Specialist, 平台治理专员]
    aliases: [trust and safety specialist, policy operations, 内容安全运营, 生态治理, 规则运营, 审核策略]
    task:
      - [drafting a policy for a new kind of abuse, 针对新型违规起草规则]
      - [designing graded penalties for violations, 设计阶梯式处罚机制]
      - [measuring how common harmful content is, 评估违规内容的曝光占比]
      - [running a crackdown on fake reviews, 开展虚假评价专项治理]
    problem:
      - [a famous account breaking the rules, 头部账号违反平台规则]
      - [reviewers applying one policy differently, 审核员对规则理解不一]
      - [organised false reporting of a user, 用户遭到有组织的恶意举报]
    tool:
      - [an enforcement precedent library, 处罚判例库]
      - [a sensitive keyword list, 敏感词库]
      - [appeal overturn rates, 申诉改判率]
  - code: creator-operations-specialist
    title: [Creator Operations Specialist, 创作者运营]
    aliases: [creator partnerships, talent operations, 达人运营, 作者运营, 主播运营, MCN运营]
    task:
      - [persuading creators to join a platform, 邀请创作者入驻平台]
      - [diagnosing a creator's stalled account, 诊断创作者账号的瓶颈]
      - [designing a creator incentive plan, 设计创作者激励计划]
      - [helping creators earn their first income, 帮助创作者实现变现]
    problem:
      - [a top creator courted by a rival platform, 头部作者被竞品平台挖角]
      - [new creators giving up within a month, 新作者一个月内就停更]
      - [a creator disputing a payout, 创作者质疑收益结算]
    tool:
      - [a creator tiering model, 创作者分层模型]
      - [traffic support credits, 流量扶持券]
      - [a creator exclusivity agreement, 创作者独家协议]
  - code: marketplace-operations-specialist
    title: [Marketplace Operations Specialist, 平台商家运营]
    aliases: [merchant operations, seller success, 商家运营, 商户运营, 本地生活运营, 外卖运营]
    task:
      - [guiding a merchant through platform onboarding, 辅导商家完成入驻]
      - [improving a restaurant's online listing, 优化餐厅的线上店铺页]
      - [enrolling merchants in a platform promotion, 动员商家报名平台活动]
      - [recruiting merchants to fill a category gap, 为空缺品类引入商家]
    problem:
      - [merchants protesting a commission rise, 商家抵制佣金上调]
      - [a merchant steering orders off the platform, 商家引导用户私下交易]
      - [a merchant refusing to honour vouchers, 商家拒绝核销团购券]
    tool:
      - [a merchant rating scorecard, 商家经营评分]
      - [a trade area competition report, 商圈竞争分析报告]
      - [the merchant back office, 商家经营后台]
  - code: operations-strategy-analyst
    title: [Operations Strategy Analyst, 策略运营]
    aliases: [strategy and operations, city operations, marketplace analyst, pricing analyst, 运营策略, 城市运营, 运力运营]
    task:
      - [balancing supply and demand across a city, 调节城市内的供需平衡]
      - [allocating a subsidy budget across zones, 在各区域分配补贴预算]
      - [piloting a pricing rule in one city, 在单个城市试点定价规则]
      - [breaking an order target into levers, 把订单目标拆解成运营抓手]
    problem:
      - [orders going unfilled at rush hour, 高峰期大量订单无人接]
      - [an incentive that rewards the wrong behaviour, 激励政策诱发了投机行为]
      - [a rival starting a subsidy war, 竞争对手发起补贴战]
    tool:
      - [a unit economics model, 单位经济模型]
      - [a supply and demand heat map, 供需热力图]
      - [a matched-city comparison, 相似城市对照分析]
  - code: app-distribution-specialist
    title: [App Distribution Specialist, 应用渠道运营]
    aliases: [ASO specialist, app store manager, user acquisition specialist, ASO, 渠道运营, App推广]
    task:
      - [optimising an app store listing, 优化应用商店详情页]
      - [applying for an app store feature slot, 申请应用商店推荐位]
      - [comparing user quality across install channels, 对比各渠道的用户质量]
      - [arranging a traffic swap with another app, 与其他应用洽谈换量]
    problem:
      - [a channel delivering fake installs, 推广渠道刷假量]
      - [an app suddenly delisted from a store, 应用突然被商店下架]
      - [install counts disputed at settlement, 结算时双方激活量对不上]
    tool:
      - [a mobile attribution platform, 移动归因平台]
      - [app keyword ranking data, 应用关键词排名数据]
      - [channel-specific app builds, 应用渠道包]
  - code: internet-operations-manager
    title: [Internet Operations Manager, 互联网运营经理]
    aliases: [head of online operations, digital operations manager, 运营经理, 运营总监, 运营主管]
    competencies: [professional_knowledge, results_orientation, customer_focus, planning, adaptability, leadership]
    task:
      - [setting a yearly plan for user growth, 制定年度用户运营规划]
      - [dividing work among content and user teams, 划分内容与用户团队的职责]
      - [choosing targets for operations staff, 为运营人员设定考核指标]
      - [taking a new online service through launch, 带队完成新业务冷启动]
    problem:
      - [operations teams competing for the same traffic, 各运营小组争抢同一批流量]
      - [growth depending entirely on promotions, 增长完全依赖促销活动]
      - [staff inflating metrics to meet targets, 下属为达标给数据注水]
    tool:
      - [a growth driver tree, 增长指标拆解树]
      - [a weekly operations review, 运营周度经营会]
      - [an operations playbook, 运营方法手册]
