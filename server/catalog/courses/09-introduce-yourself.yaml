title:
  en: Introduce yourself in a minute
  zh: 一分钟自我介绍
summary:
  en: A strong interview opening for graduates, experienced hires and career changers.
  zh: 应届、跳槽、转行都用得上的面试开场。
category: interviewing
competency: communication
points: 15
cover:
  motif: speech
  palette: indigo
  backdrop: beam
lessons:
  - kind: video
    title:
      en: Present, proof, purpose
      zh: 现状、亮点、来意
    body:
      en: |
        “Tell me about yourself” means “why should I keep listening?” It is not a request for your life story.
        - Present: what you do now, in one sentence.
        - Proof: two results that matter for this job.
        - Purpose: why this role is the next step.
        > I’ve run a convenience store for three years. I cut waste by a third and trained four people who now lead shifts. I’m ready for several stores, which is why I applied for area supervisor.
        ! Write your three parts and say them in under a minute.
      zh: |
        “请做个自我介绍”的潜台词是“我为什么要听下去”，不是让你讲成长史。
        - 现状：一句话说明现在做什么。
        - 亮点：两项与这个岗位相关的成绩。
        - 来意：为什么这个岗位是你的下一步。
        > 我做了三年便利店店长，把损耗降低了三分之一，带出了四名值班主管。我希望能管理多家门店，所以应聘区域督导。
        ! 写出你的三部分，一分钟内讲完。
  - title:
      en: With no work experience
      zh: 没有工作经验怎么讲
    body:
      en: |
        Employers do not expect a graduate to have done the job. They look for signs that you finish things and learn quickly. A list of modules shows neither, because your classmates took the same ones.
        Pick one project, placement or part-time job in which someone depended on you, and connect it to the role.
        > I graduate in accounting this June. As treasurer of a 200-member club I rebuilt two years of records and found ¥3,000 in unclaimed expenses. I enjoyed making the books balance, so I’m applying for audit.
        ! Name one occasion when others relied on you, and its result.
      zh: |
        没有公司指望应届生做过这份工作，他们看的是你能不能把事做完、学得快不快。罗列课程证明不了这两点，你的同学也都上过。
        挑一个“有人指望着你”的项目、实习或兼职，再和岗位联系起来。
        > 我是会计专业的，今年六月毕业。在两百人的社团管财务时，我重新整理了两年的账，查出 3000 元漏报的费用。我很享受把账对平的过程，所以想做审计。
        ! 想一件别人依靠你完成的事，写下结果。
  - title:
      en: When you are changing careers
      zh: 转行怎么讲
    body:
      en: |
        The interviewer has two doubts: can you do it, and will you stay? Answer the first with a skill that carries over, and the second with something that you have already invested.
        Talk about what draws you to the new field. Do not apologise for the old one or spend your minute on why you disliked it.
        > I taught for five years, so I know how to get thirty people to understand something. Last year I designed our induction for new teachers and took a course in training design. I now want to do that full time.
        ! Complete: “In my old job I did this, which in your job is called that.”
      zh: |
        面试官有两个疑虑：你干得了吗？你待得住吗？用可迁移的能力回答第一个，用你已经付出的投入回答第二个。
        多讲新方向哪里吸引你。不必为原来的行业道歉，也别把一分钟花在吐槽上。
        > 我当了五年老师，擅长让三十个人听懂同一件事。去年我设计了学校的新教师培训，还进修了课程开发，现在想全职做企业培训。
        ! 补全这句话：“我以前做的某件事，在这个岗位上叫作什么。”
  - title:
      en: Sound prepared, not recited
      zh: 准备充分，但别像背稿
    body:
      en: |
        Memorise only your first and last sentences. For the middle, remember two keywords and let the wording vary. Pause where you would normally say “um”; a second of silence sounds like thought.
        Mention only what you would like to be asked about, because the next question usually comes from your introduction. Finish with a clear handover instead of “that’s about it”.
        > That’s the short version. I’m happy to go into the waste project if it’s useful.
        ! Record it three times. Each time, remove one sentence that any applicant could have said.
      zh: |
        只背第一句和最后一句，中间记两个关键词，措辞每次不同也没关系。想说“嗯”“然后”的时候就停一下，一秒钟的安静听起来像在思考。
        只提你希望被追问的内容，因为下一个问题多半就从自我介绍里来。结尾要干脆，别用“大概就这些吧”。
        > 以上是我的基本情况。降损耗的那个项目，如果您感兴趣，我可以展开讲讲。
        ! 录三遍，每遍删掉一句换了谁都能说的话。
