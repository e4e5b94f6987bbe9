title:
  en: Be a teammate people rely on
  zh: 做靠谱的队友
summary:
  en: Clear ownership, clean handovers, and help that goes both ways.
  zh: 分工清楚，交接利落，互相补位。
category: working_with_people
competency: teamwork
points: 20
cover:
  motif: people
  palette: rose
  backdrop: hills
lessons:
  - kind: video
    title:
      en: One task, one owner
      zh: 一件事，一个负责人
    body:
      en: |
        When two people are both responsible, each assumes that the other has done it. Settle three things at the start.
        - Owner: one name for each result.
        - Done: what exactly will be handed over.
        - Date: when the next person needs it.
        > I’ll write the text by Tuesday and you’ll do the layout by Thursday. Nobody has printing yet. Shall I take it?
        ! List your team’s current tasks. Find one with no owner, or with two.
      zh: |
        两个人都负责，结果往往是都以为对方做了。开工前先说定三件事。
        - 谁负责：每项成果只对应一个名字。
        - 交什么：做到什么样算完成。
        - 何时交：下一个环节什么时候要用。
        > 我周二前写完文案，你周四前排好版。印刷还没人管，要不我来？
        ! 列出团队手头的任务，找出没人负责或两人都管的那一项。
  - title:
      en: Hand over cleanly
      zh: 交接不掉链子
    body:
      en: |
        Work gets lost between people more often than by them. A good handover lets the next person act without calling you.
        Cover what is done, what is open, what could go wrong and where the files are. Lead with anything unusual. The work stays yours until the other person has confirmed; sending a message is not a handover.
        > Orders up to 214 are packed. Order 215 is one item short, due at three. If it hasn’t come by four, call the customer; her number is on the slip. Can you confirm?
        ! Write the note that a colleague would need if you were ill tomorrow.
      zh: |
        工作多半不是砸在某个人手里，而是掉在两个人之间。好的交接，能让接手的人不用再打电话问你。
        讲清四点：做完了什么、还剩什么、哪里有风险、资料在哪里，异常情况放在最前面。对方确认之前，这件事还算你的，消息发出去不等于交接完。
        > 214 号之前的订单都打包了。215 号缺一件，三点到货；四点还没到就联系客户，电话在单子上。收到请回复。
        ! 假设明天请病假，写一份同事用得上的交接说明。
  - title:
      en: Ask for help and give it
      zh: 会求助，也会帮忙
    body:
      en: |
        Struggling in silence makes your delay the whole team’s surprise. Ask while there is still time, and make the request small and specific.
        Offer in the same way. “Tell me if you need anything” is seldom taken up; a named task is. Check that your own commitments are safe first, and afterwards give credit by name where the manager can see it.
        > I’m free until three. Would it help if I checked the second half of the invoices?
        ! Thank one colleague today, saying what they did and what it saved.
      zh: |
        一个人硬扛，最后你的延误就成了全队的意外。趁还来得及就开口，请求要小、要具体。
        帮人也一样。“有需要就说”很少有人当真，点名一件具体的事才有用。先保证自己的活不耽误；得到帮助后，在主管看得到的地方点名致谢。
        > 我三点前有空，后一半发票我来核对，怎么样？
        ! 今天感谢一位同事，说清他做了什么、帮你省了什么。
  - title:
      en: When someone is not delivering
      zh: 队友掉队怎么办
    body:
      en: |
        Doing their part for them breeds resentment, and complaining to others breeds more. Talk privately first. State the fact and its effect, then ask: the cause may be another deadline that you cannot see.
        Agree one concrete change. If it happens again, say that you will raise the schedule with the manager, and invite them along.
        > The figures came two days late the last two weeks, so I finished the report at night. What is getting in the way? Would Wednesday be more realistic?
        ! Write your opening sentence without “always” or “never”.
      zh: |
        替他做，自己憋屈；背后抱怨，关系更僵。先私下聊：说事实，说影响，再问原因，也许他手上有你不知道的急活。
        商定一个具体的改变。如果再次发生，就明说需要找主管协调进度，并请他一起去。
        > 这两周数据都晚了两天，我只能晚上赶报告。是遇到什么困难了吗？改成周三给会不会更现实？
        ! 写下你的开场白，不许用“总是”和“从来不”。
