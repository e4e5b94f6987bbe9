title:
  en: Win back an upset customer
  zh: 把不满的客户留下来
summary:
  en: Calm a complaint, offer real choices and follow through.
  zh: 安抚情绪，给出选择，跟进到底。
category: working_with_people
competency: customer_focus
points: 20
cover:
  motif: heart
  palette: sunset
  backdrop: hills
lessons:
  - kind: video
    title:
      en: The first thirty seconds
      zh: 最初三十秒
    body:
      en: |
        An angry customer cannot hear a solution until they feel heard. “Calm down” and “that’s our policy” both make it worse.
        - Listen: let them finish, and take notes.
        - Name the effect: say what it cost them.
        - Take it on: give your name and the next step.
        > The cake was for your daughter’s party and it came two hours late. I’m sorry. My name is Zhou, and I’ll deal with this myself.
        ! Write that reply for the complaint that you hear most.
      zh: |
        客户在气头上时，没觉得被听见，就听不进任何方案。“您先冷静”和“这是规定”只会火上浇油。
        - 先听完：不打断，边听边记。
        - 说出影响：讲出这件事给他造成了什么麻烦。
        - 接下来：报上名字，说明下一步。
        > 蛋糕是给女儿过生日的，却晚了两个小时，实在对不起。我姓周，这件事由我负责到底。
        ! 针对你最常遇到的投诉，写一段这样的回应。
  - title:
      en: Find the real need
      zh: 找到真正的需求
    body:
      en: |
        What a customer demands is their own guess at a solution. Someone shouting for a refund on a printer may really need forty pages printed before tomorrow.
        Ask what they were trying to do and by when. Ask only for facts that you cannot look up, and never make them tell the story twice: if you transfer the case, brief your colleague first.
        > So that I fix the right thing: what do you need it for, and when is the latest that would still work?
        ! Recall a recent demand. Write two other ways of meeting the need behind it.
      zh: |
        客户提的要求，只是他自己想到的解决办法。嚷着要退打印机的人，真正着急的也许是明天之前要打出四十页材料。
        问问他原本要做什么、最晚什么时候要。自己查得到的信息就别问，也别让客户把经过讲第二遍：需要转给同事时，先替他交代清楚。
        > 为了真正帮上您，我想确认一下：您是要用它做什么？最晚什么时候需要？
        ! 回想客户最近的一个要求，再想两种能满足其真实需求的办法。
  - title:
      en: Say no with a choice
      zh: 拒绝时给出选择
    body:
      en: |
        When you cannot do what is asked, say so once, give the reason in a sentence, and offer two things that you can do. A choice gives back some control.
        Do not promise what needs someone else’s approval just to end the call. If a customer becomes abusive, you may set a limit and bring in a supervisor.
        > I can’t get a replacement to you today, because the warehouse has closed. I can send it first thing tomorrow, or you can collect one from our east store tonight. Which suits you?
        ! List what you may offer without approval. If you don’t know, ask.
      zh: |
        做不到的事，明确说一次，用一句话解释原因，再给出两个做得到的选项。有得选，客户就找回了一点主动权。
        别为了早点挂电话，就答应需要别人批准的事。如果对方辱骂你，可以表明底线，并请主管介入。
        > 仓库已经下班，今天确实没法给您换货。可以明早第一批寄出，也可以今晚到城东店自取，您看哪种方便？
        ! 列出你不用请示就能提供的补偿。不清楚就去问。
  - title:
      en: Close the loop
      zh: 跟进到底
    body:
      en: |
        Customers can forgive the first failure. They leave after the second, the promised call that never comes. Give a time for the next update and keep it even when there is no news.
        After the fix, check that it worked. Then record the cause where it will be counted. Five apologies for the same fault mean that a process needs changing.
        > I promised to call by three. The part hasn’t arrived yet; it is due at ten tomorrow. I’ll call you at half past ten either way.
        ! Group your last ten complaints by cause and report the largest group.
      zh: |
        第一次出错，客户往往能原谅；让他离开的是第二次，也就是说好的回电没有来。约定下次反馈的时间，哪怕没有进展也要按时联系。
        解决之后回访一次，再把原因记到能被统计的地方。同一个问题道歉五次，说明该改的是流程。
        > 说好三点前给您回电。配件还没到，预计明早十点。不管到没到，我十点半都再联系您。
        ! 把最近十起投诉按原因分类，把最多的一类报上去。
