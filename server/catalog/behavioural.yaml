# General behavioural questions by competency. Each must fit every position.
communication:
  - en: Tell me about a time you had to explain something complicated to someone who knew little about it.
    zh: 讲一次你把一件复杂的事给外行讲明白的经历。
  - en: Describe a time you had to give someone bad news. How did you go about it?
    zh: 说一次你不得不把坏消息告诉别人的经历，你是怎么开口的？
  - en: Tell me about a misunderstanding you were part of. How did you clear it up?
    zh: 讲一次你和别人产生误会的经历，后来是怎么说开的？
  - en: Give me an example of a time you changed someone's mind. What did you say?
    zh: 举一个你说服别人改变想法的例子，你是怎么说的？
  - en: Tell me about a time when listening carefully changed what you decided to do.
    zh: 讲一次你认真听完别人的话之后，改变了自己做法的经历。
  - en: Describe a time you had to speak up when it would have been easier to stay quiet.
    zh: 说一次明明不吭声更省事，你还是把意见提了出来的经历。
teamwork:
  - en: Tell me about something you achieved as part of a team. What was your own contribution?
    zh: 讲一件你和团队一起做成的事，你自己具体做了什么？
  - en: Describe a disagreement you had with a teammate. How did you work through it?
    zh: 说一次你和同伴意见不合的经历，你们是怎么解决的？
  - en: Tell me about a time you helped a teammate even though it wasn't your job.
    zh: 讲一次虽然不是分内事，你还是主动帮了同伴的经历。
  - en: Tell me about working with someone whose style was very different from yours. How did you make it work?
    zh: 讲一次你和做事风格很不一样的人合作的经历，你们是怎么磨合的？
  - en: Describe a time someone on your team wasn't doing their share. What did you do?
    zh: 说一次团队里有人没做好自己那份工作的经历，你是怎么处理的？
  - en: Tell me about a time your team chose a plan you didn't prefer. What did you do next?
    zh: 讲一次团队没有采纳你的方案的经历，之后你是怎么做的？
leadership:
  - en: Tell me about a time you took the lead without being asked.
    zh: 讲一次没人安排，你主动站出来牵头的经历。
  - en: Describe a time you helped someone else get better at their work or studies.
    zh: 说一次你帮助别人在工作或学习上取得进步的经历。
  - en: Tell me about an unpopular decision you made for a group. How did you bring people along?
    zh: 讲一个你做过的不太受欢迎的决定，你是怎么争取大家支持的？
  - en: Give me an example of how you got a discouraged group moving again.
    zh: 举一个大家士气低落时，你带着大家重新振作的例子。
  - en: Tell me about a time you divided work among several people. How did you decide who did what?
    zh: 讲一次你给几个人分配任务的经历，你是怎么决定谁做什么的？
  - en: Describe a time you had to tell someone their work wasn't good enough. What happened afterwards?
    zh: 说一次你指出别人工作不到位的经历，你是怎么谈的？后来怎么样？
problem_solving:
  - en: Tell me about a difficult problem you solved. How did you get to the answer?
    zh: 讲一个你解决过的难题，你是怎么一步步找到办法的？
  - en: Describe a problem that kept coming back until you found the real cause.
    zh: 说一个反复出现、最后被你找到根本原因的问题。
  - en: Tell me about a time you had to decide without all the information you wanted.
    zh: 讲一次信息不全，你却必须做决定的经历。
  - en: Give me an example of a time your first solution failed. What did you try next?
    zh: 举一个你第一次想的办法没奏效的例子，接下来你是怎么做的？
  - en: Tell me about a time you found a way to get something done with very few resources.
    zh: 讲一次条件很有限，你还是想办法把事办成的经历。
  - en: Describe a time you had to choose between two imperfect options. How did you weigh them?
    zh: 说一次两个方案各有利弊、你必须选一个的经历，你是怎么权衡的？
planning:
  - en: Tell me about something you planned from start to finish. How did you organise it?
    zh: 讲一件由你从头到尾筹划的事，你是怎么安排的？
  - en: Describe a time you had several deadlines at once. How did you decide what came first?
    zh: 说一次好几件事同时要交的经历，你是怎么排先后的？
  - en: Tell me about a time you saw a risk coming and prepared for it.
    zh: 讲一次你提前想到风险并做好准备的经历。
  - en: Give me an example of a plan that fell behind. How did you get it back on track?
    zh: 举一个进度落后于计划的例子，你是怎么赶回来的？
  - en: Think of a recent busy week. How did you keep track of everything you had to do?
    zh: 回想最近特别忙的一周，你是怎么把各项事情安排妥当的？
  - en: Tell me about a time you underestimated how long something would take. How do you plan differently now?
    zh: 讲一次你低估了所需时间的经历，现在你做计划有什么不同？
adaptability:
  - en: Tell me about a time your plans changed at the last minute. What did you do?
    zh: 讲一次计划临时有变的经历，你是怎么应对的？
  - en: Describe a time you had to settle into a new team or workplace quickly.
    zh: 说一次你需要很快融入新团队或新环境的经历。
  - en: Tell me about a time you were asked to do something well outside your usual role.
    zh: 讲一次你被安排去做完全不熟悉的工作的经历。
  - en: Give me an example of a change you didn't welcome at first. How did you adjust?
    zh: 举一个你起初不太接受某项变化的例子，后来是怎么适应的？
  - en: Tell me about a time you had to keep working well under heavy pressure.
    zh: 讲一次压力很大，你仍然把工作做好的经历。
  - en: Describe a time you had to get started with unclear instructions. How did you manage?
    zh: 说一次要求还不明确，你就得着手去做的经历，你是怎么处理的？
customer_focus:
  - en: Tell me about a time you went out of your way for someone who relied on your work.
    zh: 讲一次你为服务对象多想一步、多做一步的经历。
  - en: Describe a time someone was unhappy with your work or service. How did you respond?
    zh: 说一次别人对你的工作或服务不满意的经历，你是怎么处理的？
  - en: Tell me about a time you discovered that what someone asked for wasn't what they really needed.
    zh: 讲一次你发现对方提的要求并不是他真正需要的经历，你是怎么做的？
  - en: Give me an example of turning down a request while keeping the person's trust.
    zh: 举一个你拒绝了对方的要求，却没有失去对方信任的例子。
  - en: Tell me about something you improved because of feedback from the people you serve.
    zh: 讲一项你根据服务对象的反馈做出的改进。
  - en: Describe how you earned the trust of someone who doubted you could help them.
    zh: 说一次对方起初不相信你能帮上忙，后来你赢得了信任的经历。
integrity:
  - en: Tell me about a mistake you owned up to. What happened next?
    zh: 讲一次你主动承认错误的经历，后来怎么样了？
  - en: Describe a time you were pressured to bend a rule. What did you do?
    zh: 说一次有人要你通融一下、不按规定办的经历，你是怎么做的？
  - en: Tell me about a time when doing the right thing cost you something.
    zh: 讲一次你宁可自己吃亏，也坚持原则的经历。
  - en: Give me an example of a promise that became hard to keep. How did you handle it?
    zh: 举一个答应了别人、后来却很难兑现的例子，你是怎么处理的？
  - en: Tell me about a time you were trusted with money, property or private information. How did you protect it?
    zh: 讲一次别人把钱物或保密信息交给你的经历，你是怎么保管的？
  - en: Describe a time you saw something unfair or improper at work or in your studies. What did you do?
    zh: 说一次你在工作或学习中看到不公平、不合规做法的经历，你是怎么做的？
learning:
  - en: Tell me about a time you had to learn something new in a hurry. How did you do it?
    zh: 讲一次你必须在短时间内学会一样新东西的经历，你是怎么学的？
  - en: Describe some criticism that was hard to hear. What did you do with it?
    zh: 说一条让你当时不太好受的批评，你后来是怎么对待的？
  - en: Tell me about a failure that changed the way you work.
    zh: 讲一次改变了你做事方式的失败经历。
  - en: What have you taught yourself recently, and how have you used it?
    zh: 你最近自学了什么？用在了哪里？
  - en: Give me an example of a weak spot you noticed in your own skills. How did you work on it?
    zh: 举一个你发现自己能力有短板的例子，你是怎么补上的？
  - en: Tell me about something valuable you learned by watching or asking someone else.
    zh: 讲一样你通过观察或请教别人学到的本事，后来是怎么用上的？
results_orientation:
  - en: Tell me about the work or study achievement you're proudest of. What did it take?
    zh: 讲一项你在工作或学习中最自豪的成果，你为此做了什么？
  - en: Describe a demanding goal you set yourself. How did you go after it?
    zh: 说一个你给自己定过的高目标，你是怎么去实现的？
  - en: Tell me about a time you kept going after several setbacks. How did it end?
    zh: 讲一次你接连受挫仍然坚持下来的经历，结果怎么样？
  - en: Give me an example of something you made faster, cheaper or better. How much difference did it make?
    zh: 举一个你提高效率、节省成本或改善质量的例子，效果有多大？
  - en: Tell me about a time you were about to miss a target. What did you do?
    zh: 讲一次眼看就要完不成目标的经历，你做了什么？
  - en: Describe a time you took on a stalled piece of work and got it finished.
    zh: 说一次你接手一件迟迟没有进展的事，并把它做完的经历。
attention_to_detail:
  - en: Tell me about a time you caught an error that others had missed.
    zh: 讲一次你发现了别人都没注意到的差错的经历。
  - en: Describe a piece of work that had to be exactly right. How did you check it?
    zh: 说一项容不得半点差错的工作，你是怎么检查的？
  - en: Tell me about a detail you once overlooked. What do you do differently now?
    zh: 讲一次你因为忽略细节而出问题的经历，现在你的做法有什么不同？
  - en: Give me an example of how you stayed accurate during long, repetitive work.
    zh: 举个例子，说说你在长时间的重复工作中是怎么保持不出错的。
  - en: Tell me about a time you had to be both fast and accurate. How did you manage it?
    zh: 讲一次既要快又不能出错的经历，你是怎么做到的？
  - en: Describe a checklist or habit you created to prevent mistakes. What has it caught?
    zh: 说一个你为了防止出错而养成的习惯或做的清单，它帮你避免过什么问题？
professional_knowledge:
  - en: Tell me about a time your professional knowledge made a real difference to the outcome.
    zh: 讲一次你的专业知识起了关键作用的经历。
  - en: Describe the most technically demanding work you've done, in a job or in training. How did you approach it?
    zh: 说一项你在工作或实训中做过的专业难度最高的任务，你是怎么完成的？
  - en: Tell me about a time when real work turned out differently from what you'd been taught.
    zh: 讲一次你发现实际工作和书本上学的不一样的经历，你是怎么处理的？
  - en: What recent change in your field matters most, and how does it affect the way you work?
    zh: 你这一行最近最重要的变化是什么？对你的工作有什么影响？
  - en: Give me an example of a time someone came to you for professional advice. What did you tell them?
    zh: 举一个别人向你请教专业问题的例子，你是怎么解答的？
  - en: Which of your skills is strongest for this job? Tell me about a time you put it to use.
    zh: 对这个岗位来说，你最拿手的专业技能是什么？讲一次你用上它的经历。
