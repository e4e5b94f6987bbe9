title:
  en: Get to the point
  zh: 说话说到点子上
summary:
  en: Lead with the conclusion, adapt to the listener and check that it landed.
  zh: 结论先行，因人而异，确认对方真的听懂。
category: communication
competency: communication
points: 20
cover:
  motif: speech
  palette: sunset
  backdrop: dots
lessons:
  - kind: video
    title:
      en: Conclusion first
      zh: 结论先行
    body:
      en: |
        We tend to tell events in the order they happened. A busy listener needs the reverse.
        - Point: the answer, in one sentence.
        - Reason: why you think so.
        - Evidence: one fact or example.
        - Request: what you need from them.
        > I suggest moving the launch to Monday. Payment is not reliable yet: three of twenty test orders failed. Can you confirm by four, so I can tell the shops?
        ! Take your last long message and move its final sentence to the top.
      zh: |
        我们习惯按事情发生的顺序讲，忙碌的听众需要的却正好相反。
        - 结论：一句话给出答案。
        - 理由：你为什么这么判断。
        - 依据：一个事实或例子。
        - 请求：需要对方做什么。
        > 建议上线推迟到周一。支付还不稳定，二十笔测试订单失败了三笔。您能四点前定下来吗？我好通知门店。
        ! 找出你最近发的一条长消息，把最后一句挪到最前面。
  - title:
      en: Explain it to a non-expert
      zh: 讲给外行听
    body:
      en: |
        Start from what the listener must decide, not from what you know. Finance cares about cost, a customer about when it will work, a colleague about what to do differently.
        Replace each technical term with its effect. “The compressor is short-cycling” is accurate and useless to a shop owner. Give the effect, the options and your advice, and keep the detail for questions.
        > The fridge keeps switching off, so food may spoil. I can repair it today for ¥400. A new one costs ¥3,000, and I don’t think you need one yet.
        ! Explain one part of your job in three sentences without a technical word.
      zh: |
        从对方要做的决定出发，而不是从你知道什么出发。财务关心花多少钱，客户关心什么时候能用，同事关心自己要改什么。
        把术语换成它带来的影响。“压缩机频繁启停”很准确，但对店主没有用。先讲影响、选项和建议，细节等对方问了再说。
        > 冰柜老是自己停机，东西容易坏。今天就能修，400 元；换新的要 3000 元，我看暂时没必要。
        ! 不用一个术语，用三句话讲清你的一项工作。
  - title:
      en: Replace vague words
      zh: 把模糊的词换掉
    body:
      en: |
        “Soon”, “a few” and “nearly done” mean something different to everyone. You mean Friday and they hear this afternoon, and both of you feel let down.
        - Instead of “as soon as possible”: by 3 pm on Wednesday.
        - Instead of “many complaints”: nine this week, up from two.
        - Instead of “someone should check”: Chen, could you check?
        When others are vague, offer a specific version for them to correct.
        > When you say a short summary, is one page by tomorrow noon right?
        ! Find three vague words in today’s messages and replace them.
      zh: |
        “尽快”“有一些”“差不多了”，每个人的理解都不一样。你想的是周五，他以为是今天下午，最后两个人都不痛快。
        - 不说“尽快”，说“周三下午三点前”。
        - 不说“投诉很多”，说“本周九起，上周两起”。
        - 不说“找人看一下”，说“小陈，请你看一下”。
        别人说得模糊时，你给出一个具体版本，请他纠正。
        > 您说的简单总结，是一页纸、明天中午前给您，对吗？
        ! 从今天的消息里找出三个模糊的词，改掉它们。
  - title:
      en: Check that it landed
      zh: 确认对方听懂了
    body:
      en: |
        “Is that clear?” gets a yes from almost everyone, including people who are lost. Ask for the next step in their words instead, and put the burden on yourself so that it does not feel like a test.
        If the answer is wrong, do not repeat the same words more slowly. Use an example, draw it or show it. Follow any spoken agreement about money or dates with one written line.
        > I may have explained that badly. What will you do first when the delivery arrives?
        ! End your next explanation with a question that cannot be answered with yes.
      zh: |
        问“听明白了吗”，几乎人人都说明白，包括没听懂的。不如请对方说说下一步怎么做，并把责任揽到自己身上，免得像在考人。
        如果对方理解错了，别把原话放慢再说一遍，换成举例、画图或演示。凡是口头说定的金额和日期，事后补一句文字。
        > 我怕自己没讲清楚。货到了以后，你打算先做哪一步？
        ! 下次讲完一件事，用一个不能只答“是”的问题收尾。
