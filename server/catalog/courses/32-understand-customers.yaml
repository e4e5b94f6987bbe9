title:
  en: Understand what customers need
  zh: 读懂客户的需求
summary:
  en: Ask better questions, recommend honestly and earn repeat business.
  zh: 会提问，敢说实话，让客户愿意再来。
category: working_with_people
competency: customer_focus
points: 20
cover:
  motif: heart
  palette: teal
  backdrop: beam
lessons:
  - kind: video
    title:
      en: Ask before you offer
      zh: 先问，再推荐
    body:
      en: |
        A list of features makes the customer do the matching. Ask first, and listen for longer than you talk.
        - Use: what will it be used for, and by whom?
        - Today: how do you manage now?
        - Trouble: what is the worst part of that?
        - Limits: what are the budget and the date?
        > Before I show you anything, could you tell me about the last time the old one let you down?
        ! Write four questions for your own customers that cannot be answered with yes.
      zh: |
        一上来就罗列功能，等于让客户自己去对号入座。先提问，听的时间要比说的长。
        - 用途：给谁用，用来做什么？
        - 现状：现在是怎么解决的？
        - 痛点：最头疼的是哪一点？
        - 限制：预算多少，什么时候要？
        > 先不急着看产品。您能说说，旧的那台上一次误事是什么情况吗？
        ! 为你的客户准备四个不能只答“是”的问题。
  - title:
      en: Recommend what fits
      zh: 推荐真正合适的
    body:
      en: |
        Sum up their need in their own words and check it. Then recommend one option and connect each feature to something that they told you. Offer at most one alternative.
        Say what it will not do. An honest limitation makes the rest believable and prevents a return. If the cheaper one is enough, tell them. When they say “too expensive”, ask what they are comparing it with before you think of a discount.
        > You print about 200 pages a month, all in black and white, so the basic model is enough. It can’t scan both sides. If that matters, the next one up costs ¥300 more.
        ! For your main product, write down who should not buy it.
      zh: |
        先用客户自己的话总结需求，请他确认。然后推荐一款，把每个卖点都对应到他刚才说过的事上，备选最多给一个。
        做不到的也要讲。如实说出短板，其他的话才可信，也省了日后退货。便宜的够用，就直说。客户嫌贵时，先问他在和什么比，别急着打折。
        > 您每月打 200 页左右，都是黑白的，基础款就够了。它不能双面扫描，如果需要，高一档的贵 300 元。
        ! 写下你的主打产品不适合哪些人买。
  - title:
      en: Set expectations
      zh: 管理好预期
    body:
      en: |
        The same five-day delivery delights someone who was told six and angers someone who was told three. Promise the date that you meet nine times out of ten, not your best ever. Check with the people who will do the work before you commit them.
        Say what happens next, what you need from the customer and what costs extra. Colleagues who depend on your work are customers too, and deserve the same. When something changes, they should hear it from you before they notice.
        > It will be installed by Friday. We need the room cleared the day before. Removing the old unit is ¥100 extra. If anything changes, I’ll call you that day.
        ! Compare your last five promised dates with the real ones.
      zh: |
        同样是五天到货，被告知六天的人很满意，被告知三天的人很生气。承诺你十次有九次能做到的时间，而不是最快纪录。替别人许诺之前，先问过实际干活的人。
        讲清接下来的流程、需要客户配合什么、哪些另外收费。依赖你工作的同事也是客户，同样适用。情况有变，要让他先从你这里听到，而不是自己发现。
        > 周五前装好，需要您提前一天把房间腾出来。拆旧机另收 100 元。如有变动，我当天就给您打电话。
        ! 对比你最近五次承诺的时间和实际完成的时间。
  - title:
      en: Learn from those who leave
      zh: 从流失的客户身上学
    body:
      en: |
        Most unhappy customers do not complain. They just stop coming. Watch for smaller orders and slower replies, and ask while you still can. “Was everything all right?” gets a polite yes; ask what was hardest instead.
        Once a quarter, go through your own service as a customer: find the number, place an order, try a return. Fix the step that takes the most effort, then tell the people who mentioned it.
        > You used to order every month, and we haven’t heard from you since May. I’m not calling to sell. I’d like to know what we could have done better.
        ! Ask three customers which single step they would make easier.
      zh: |
        不满意的客户大多不会投诉，只是不再来了。留意订单变小、回复变慢这些信号，趁还来得及去问。问“都还满意吧”，只会得到客气的“挺好”，不如问“哪一步最麻烦”。
        每个季度以客户的身份把自家服务走一遍：找电话、下单、退一次货。改掉最费劲的那一步，再告诉当初提意见的人。
        > 您以前每月都订货，五月以后就没再联系了。我今天不是来推销的，就想听听我们哪里做得不够好。
        ! 问三位客户：如果只能简化一个环节，他们会选哪个？
