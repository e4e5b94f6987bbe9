family: food-and-beverage-service
industry: hospitality
competencies: [professional_knowledge, customer_focus, teamwork, attention_to_detail, adaptability]
keyTerms:
  en: [guest, menu, order, hygiene, allergen, taste, freshness, recommendation, peak, complaint, recipe, regulars, presentation, temperature]
  zh: [客人, 菜单, 点单, 卫生, 过敏原, 口味, 新鲜, 推荐, 高峰期, 投诉, 配方, 回头客, 出品, 效期]
questions:
  - competency: professional_knowledge
    en: Which food safety rules matter most in your job, and how do you keep to them when busy?
    zh: 你的岗位上哪些食品安全要求最重要？忙起来时怎么守住？
  - competency: professional_knowledge
    en: How do you learn a new menu well enough to answer any guest's question?
    zh: 新菜单上线后，你怎么把它记熟，做到客人问什么都能答？
  - competency: professional_knowledge
    en: How do you decide how much to prepare for the day ahead?
    zh: 你怎么判断当天的东西该备多少？
  - competency: customer_focus
    en: A guest finds a hair in what you served. What do you do?
    zh: 客人在出品里发现了头发，你会怎么处理？
  - competency: customer_focus
    en: A regular says that today's order does not taste like it usually does. How do you respond?
    zh: 老客人说今天的味道和平时不一样，你会怎么回应？
  - competency: customer_focus
    en: What do you do in your role that makes a first-time guest come back?
    zh: 在你的岗位上，你会做些什么让第一次来的客人愿意再来？
  - competency: teamwork
    en: Front and back of house blame each other for a wrong order. What do you do?
    zh: 一份单出错了，前厅和后厨互相埋怨，你会怎么做？
  - competency: teamwork
    en: A new colleague freezes in the middle of the rush. How do you help?
    zh: 新同事在高峰期手忙脚乱，你会怎么帮他？
  - competency: teamwork
    en: How do you leave your area so that the next shift can start at once?
    zh: 你怎么收尾，才能让下一班一来就能上手？
  - competency: attention_to_detail
    en: How do you keep track of several orders that each have special requests?
    zh: 好几份单都有特殊要求，你怎么保证不出错？
  - competency: attention_to_detail
    en: A guest asks whether something contains milk or nuts and you are not sure. What do you do?
    zh: 客人问里面有没有牛奶或坚果，而你不确定，你会怎么做？
  - competency: attention_to_detail
    en: What do you look at in the last seconds before something goes to a guest?
    zh: 东西交给客人前的最后几秒，你会检查什么？
  - competency: adaptability
    en: The most popular item runs out halfway through service. How do you adjust?
    zh: 营业到一半，最受欢迎的产品没了，你会怎么应变？
  - competency: adaptability
    en: The ordering system goes down with a full house. How do you carry on?
    zh: 满座时点单系统突然瘫痪，你怎么继续干活？
  - competency: adaptability
    en: A viral post triples your orders overnight. What do you change?
    zh: 店里因为一条帖子突然走红，单量翻了三倍，你会做哪些调整？
positions:
  - code: restaurant-server
    title: [Restaurant Server, 餐厅服务员]
    aliases: [waiter, waitress, server, wait staff, waiting staff, front of house, food server, cafe assistant, table service, hospitality assistant, 服务员, 前厅服务员, 火锅店服务员, 点菜员, 饭店服务员]
    task:
      - [taking an order for a large table, 为一大桌客人点菜]
      - [looking after six tables at once, 同时照看六张台]
      - [resetting a table between parties, 收台并重新摆台]
      - [settling a split bill, 为客人分单结账]
    problem:
      - [soup spilled on a guest, 汤汁洒到客人身上]
      - [a table waiting too long for food, 客人等菜太久]
      - [a party leaving without paying, 客人没结账就离开]
    tool:
      - [a handheld ordering device, 手持点菜机]
      - [the daily sold-out list, 每日沽清单]
      - [a stocked side station, 备餐柜]
  - code: restaurant-manager
    title: [Restaurant Manager, 餐厅经理]
    aliases: [front of house manager, food and beverage manager, bar manager, cafe manager, catering manager, pub manager, fast food manager, coffee shop manager, 餐饮店长, 前厅经理, 餐厅领班, 餐饮经理]
    competencies: [professional_knowledge, customer_focus, teamwork, attention_to_detail, adaptability, leadership]
    task:
      - [leading a pre-service briefing, 召开餐前例会]
      - [speeding up table turnover, 提高餐厅翻台率]
      - [rostering full-time and hourly servers, 给全职和小时工排班]
      - [visiting tables for feedback, 巡台收集客人意见]
    problem:
      - [a damaging restaurant review spreading online, 餐厅差评在网上发酵]
      - [a failed food hygiene inspection, 食品卫生检查不合格]
      - [an empty dining room on weekdays, 工作日上座率很低]
    tool:
      - [a daily covers and spend report, 客数与人均消费日报]
      - [a steps-of-service manual, 餐厅服务流程手册]
      - [a restaurant management system, 餐饮管理系统]
  - code: restaurant-host
    title: [Restaurant Host, 餐厅迎宾]
    aliases: [hostess, greeter, 迎宾员, 咨客, 餐厅预订员]
    task:
      - [seating guests across server sections, 按服务区域领位]
      - [quoting waiting times, 预估并告知等位时间]
      - [taking a private room booking, 接受包间预订]
      - [keeping waiting guests comfortable, 安抚门口等位的客人]
    problem:
      - [one private room booked twice, 同一个包间被重复预订]
      - [a guest returning after missing their number, 客人过号后要求马上入座]
      - [a party twice the size of its booking, 到店人数比预订多一倍]
    tool:
      - [a waitlist ticket system, 排队叫号系统]
      - [a dining room table map, 餐厅台位图]
      - [a table reservation book, 订餐登记簿]
  - code: food-runner
    title: [Food Runner, 传菜员]
    aliases: [busser, expediter, busboy, 传菜, 跑菜员, 划单员, 上菜员]
    task:
      - [checking dishes against tickets, 对照单据划菜]
      - [carrying a loaded tray through a crowd, 端着满托盘穿过人群]
      - [pacing courses for a private room, 按顺序给包间走菜]
      - [delivering a sizzling dish, 传送铁板类高温菜品]
    problem:
      - [a dish taken to the wrong table, 菜送错了桌]
      - [dishes going cold at the pass, 菜在出菜口积压变凉]
      - [a slippery floor on the kitchen route, 传菜通道地面湿滑]
    tool:
      - [a non-slip serving tray, 防滑托盘]
      - [a dumbwaiter, 传菜电梯]
      - [a sauce and accompaniment chart, 菜品跟料对照表]
  - code: barista
    title: [Barista, 咖啡师]
    aliases: [coffee maker, cafe assistant, coffee shop, Starbucks barista, 咖啡店店员, 咖啡学徒, 咖啡店兼职]
    task:
      - [dialling in espresso each morning, 在早班调试浓缩咖啡]
      - [steaming milk for latte art, 打发奶泡并拉花]
      - [brewing a pour-over, 制作手冲咖啡]
      - [backflushing the group heads, 反冲洗咖啡机冲煮头]
    problem:
      - [a shot running fast and sour, 浓缩流速过快且发酸]
      - [oat milk curdling in coffee, 燕麦奶在咖啡里结絮]
      - [a backlog of morning coffee orders, 早高峰咖啡订单积压]
    tool:
      - [a semi-automatic espresso machine, 半自动咖啡机]
      - [a burr grinder, 意式磨豆机]
      - [a brew scale with timer, 咖啡计时秤]
  - code: coffee-roaster
    title: [Coffee Roaster, 咖啡烘焙师]
    aliases: [roast master, coffee cupper, 烘豆师, 咖啡品控, 杯测师]
    task:
      - [developing a roast profile, 设计烘豆曲线]
      - [cupping a production roast, 杯测量产批次的熟豆]
      - [assessing green coffee samples, 评估咖啡生豆样品]
      - [creating an espresso blend, 调配意式拼配豆]
    problem:
      - [a roast stalling after first crack, 一爆后豆温停滞]
      - [a new crop changing a blend's flavour, 新产季生豆改变了拼配风味]
      - [chaff smouldering in the exhaust, 银皮在烟道里阴燃]
    tool:
      - [a drum roaster, 滚筒烘豆机]
      - [a roast colour meter, 咖啡色值仪]
      - [the coffee flavour wheel, 咖啡风味轮]
  - code: bubble-tea-maker
    title: [Bubble Tea Maker, 调饮师]
    aliases: [boba barista, tea shop crew, 奶茶店店员, 奶茶师, 茶饮师, 水吧员]
    task:
      - [brewing tea bases in bulk, 批量泡制茶底]
      - [cooking tapioca pearls, 煮制珍珠]
      - [adjusting a drink for sugar and ice, 按糖度冰量调配饮品]
      - [whipping cheese foam, 打制芝士奶盖]
    problem:
      - [a tea base turning bitter and cloudy, 茶汤发涩变浑]
      - [cups leaking during delivery, 饮品配送途中洒漏]
      - [toppings with no expiry label, 小料没有贴效期标签]
    tool:
      - [a cup sealing machine, 封口机]
      - [a syrup dispenser, 果糖定量机]
      - [a tea shaker, 雪克杯]
  - code: bartender
    title: [Bartender, 调酒师]
    aliases: [mixologist, barback, bar staff, barman, barmaid, bar person, 吧员, 酒吧调酒, 酒吧服务员]
    task:
      - [balancing a classic sour, 调出酸甜平衡的经典鸡尾酒]
      - [creating a signature cocktail, 创作特调鸡尾酒]
      - [cutting clear ice, 切凿透明冰块]
      - [counting open bottles at closing, 盘点当晚的开瓶酒]
    problem:
      - [an intoxicated guest demanding another drink, 醉酒客人坚持再要一杯]
      - [spirit usage exceeding sales, 基酒用量与销量对不上]
      - [a glass shattering over the ice well, 玻璃碎片掉进冰槽]
    tool:
      - [a jigger, 量酒器]
      - [a Boston shaker, 波士顿摇壶]
      - [a draught beer system, 生啤机]
  - code: sommelier
    title: [Sommelier, 侍酒师]
    aliases: [wine steward, wine waiter, 品酒师, 葡萄酒侍酒, 红酒顾问]
    task:
      - [pairing wines with a tasting menu, 为套餐搭配葡萄酒]
      - [decanting an old red, 给老年份红酒换瓶]
      - [building a restaurant wine list, 编制餐厅酒单]
      - [tasting a wine blind, 盲品葡萄酒]
    problem:
      - [a corked bottle at the table, 开瓶后发现木塞污染]
      - [a guest rejecting a sound wine, 酒没有问题客人却要退]
      - [a cork crumbling in the neck, 酒塞断在瓶颈里]
    tool:
      - [a two-prong cork puller, 老酒开瓶器]
      - [a by-the-glass preservation system, 杯卖酒保鲜器]
      - [a cellar book, 酒窖台账]
  - code: tea-ceremony-specialist
    title: [Tea Ceremony Specialist, 茶艺师]
    aliases: [tea master, tea sommelier, 茶艺, 茶楼服务员, 茶叶销售, 评茶员]
    task:
      - [brewing oolong in the gongfu style, 冲泡工夫乌龙茶]
      - [judging tea by leaf and liquor, 通过叶底和汤色评茶]
      - [laying out a tea table, 布置茶席]
      - [introducing a tea during a tasting, 边泡茶边讲解茶品]
    problem:
      - [stored tea picking up damp and odours, 存放的茶叶受潮串味]
      - [a guest doubting a tea's vintage, 客人质疑茶叶年份]
      - [green tea scalded by hot water, 绿茶被高温烫熟]
    tool:
      - [a gaiwan, 盖碗]
      - [a Yixing clay teapot, 紫砂壶]
      - [a pu-erh tea pick, 普洱茶针]
  - code: baker
    title: [Baker, 面包师]
    aliases: [bread baker, bakery assistant, 烘焙师, 面包师傅, 烘焙学徒]
    task:
      - [mixing dough to full gluten development, 把面团打到完全扩展]
      - [laminating croissant dough, 给可颂面团开酥]
      - [keeping a sourdough starter, 喂养天然酵种]
      - [shaping and scoring baguettes, 给法棍整形割口]
    problem:
      - [loaves caving in at the sides, 吐司出炉后缩腰]
      - [dough overproofing before the oven is free, 烤箱没空出来面团已发过头]
      - [bread going stale within a day, 面包不到一天就老化]
    tool:
      - [a steam deck oven, 蒸汽层炉]
      - [a retarder proofer, 冷藏醒发箱]
      - [baker's percentages, 烘焙百分比]
  - code: pastry-chef
    title: [Pastry Chef, 西点师]
    aliases: [patissier, dessert chef, chocolatier, confectioner, 甜品师, 西点学徒, 甜点师傅]
    task:
      - [tempering chocolate, 给巧克力调温]
      - [making macaron shells, 制作马卡龙饼壳]
      - [layering and glazing a mousse cake, 给慕斯组装淋面]
      - [baking a chiffon sponge, 烤制戚风蛋糕]
    problem:
      - [a mousse that will not set, 慕斯无法凝固]
      - [choux puffs falling flat, 泡芙出炉后塌扁]
      - [tart shells shrinking in the oven, 挞壳烘烤时回缩]
    tool:
      - [a planetary mixer, 厨师机]
      - [a sugar thermometer, 糖浆温度计]
      - [silicone dessert moulds, 硅胶甜品模具]
  - code: cake-decorator
    title: [Cake Decorator, 裱花师]
    aliases: [cake designer, cake artist, cake maker, 蛋糕师, 蛋糕裱花, 翻糖师]
    task:
      - [icing a cake with sharp edges, 给蛋糕抹出直角面]
      - [piping buttercream flowers, 裱制奶油霜花朵]
      - [stacking a tiered wedding cake, 组装多层婚礼蛋糕]
      - [modelling fondant figures, 捏制翻糖人偶]
    problem:
      - [a cake sliding during delivery, 蛋糕配送途中移位]
      - [whipped cream turning grainy, 淡奶油打发过头]
      - [a misspelled name on a birthday cake, 生日蛋糕写错名字]
    tool:
      - [a cake turntable, 裱花转台]
      - [a set of piping nozzles, 裱花嘴]
      - [a food colour airbrush, 食用色素喷枪]
  - code: banquet-captain
    title: [Banquet Captain, 宴会领班]
    aliases: [banquet server, catering supervisor, caterer, event staff, 宴会服务员, 宴会主管, 婚宴服务]
    competencies: [professional_knowledge, customer_focus, teamwork, attention_to_detail, adaptability, leadership]
    task:
      - [setting a ballroom for thirty tables, 给三十桌宴会摆台]
      - [serving every table at the same moment, 指挥各桌同步上菜]
      - [briefing casual banquet staff, 培训宴会临时工]
      - [serving the head table, 做主桌席间服务]
    problem:
      - [extra banquet tables needed at the last minute, 开席前临时加桌]
      - [speeches delaying the hot courses, 致辞超时耽误上热菜]
      - [a host disputing the drinks count, 主家对酒水用量有异议]
    tool:
      - [a banquet event order, 宴会任务单]
      - [a heated banquet cart, 宴会保温餐车]
      - [a formal seating plan, 宴会席位图]
  - code: buffet-attendant
    title: [Buffet Attendant, 自助餐服务员]
    aliases: [cafeteria attendant, breakfast attendant, 早餐服务员, 打餐员, 看台员, 食堂服务员]
    task:
      - [laying out a breakfast buffet, 布置自助早餐台]
      - [timing refills with the kitchen, 与后厨配合补餐]
      - [logging hot food temperatures, 记录餐台热菜温度]
      - [clearing a buffet after service, 在餐后撤收自助餐台]
    problem:
      - [guests mixing up the serving tongs, 客人混用取餐夹]
      - [a tour group emptying the buffet, 旅行团把餐台一扫而空]
      - [guests leaving heaped plates uneaten, 客人取餐过多造成浪费]
    tool:
      - [chafing dishes, 布菲炉]
      - [buffet allergen cards, 餐台过敏原提示牌]
      - [a meal voucher reader, 餐券核销机]
