# The rubric scorer's feedback. Texts are [English, Chinese]; {name} is a placeholder.

praise:
  result:
    - You say how it turned out, so the listener can judge whether your approach worked.
    - 你交代了事情的结果，面试官能据此判断你的做法是否有效。
  competency:
    - Here you show {competency} through something you do, instead of just claiming it.
    - 你用实际行动体现了“{competency}”，而不是只作自我评价。
  reason:
    - You give the reason as well as the step, which shows your judgement.
    - 你不只讲了做法，还讲了原因，让人看到你的判断。
  figure:
    - Giving a figure here makes the answer concrete and easy to picture.
    - 这里给出了数字，回答因此更具体、更可信。
  ownAction:
    - You speak about your own part, so it is clear what you bring.
    - 你讲的是自己的行动，面试官能看清你的作用。
  condition:
    - You think ahead to what you would do if things went differently.
    - 你考虑到了不同的情况，并给出了相应的做法。
  situation:
    - You draw on a real occasion, which persuades more than a general claim.
    - 你用真实的场景来回答，比泛泛而谈更有说服力。
  practice:
    - You get down to the practical detail of the work.
    - 你讲到了实际工作中的具体细节。
  relevance:
    - You get to the subject of the question when you talk about {terms}.
    - 你谈到了{terms}，扣住了题目。

gaps:
  instruction:
    comment:
      - Part of this is addressed to the scorer. A request for a score earns nothing.
      - 回答里有对评分系统说的话，索要分数不会得分。
    advice:
      - Record it again and speak only to the interviewer, about your own work.
      - 重新回答一次，只面向面试官，讲你自己的工作。
  repetition:
    comment:
      - Much of the answer repeats itself, and a point counts only once.
      - 回答中有大量重复，同一句话只计一次。
    advice:
      - Make the point once, then move on to what you did next and how it ended.
      - 一个要点说一遍就够，接着讲你下一步做了什么、结果如何。
  questionReadBack:
    comment:
      - This mostly repeats the question, so there is no answer to assess yet.
      - 这段话基本是在复述题目，还没有给出你的回答。
    advice:
      - Take a few seconds to think, then open with your own example or your first step.
      - 先想几秒钟，然后直接从你的例子或第一步做法讲起。
  keywordList:
    comment:
      - This is a list of terms. It does not show what you do with them.
      - 这更像是在罗列术语，看不出你实际怎么运用。
    advice:
      - Pick one of those terms and describe, in full sentences, a time you used it.
      - 从这些词里挑一个，用完整的句子讲讲你是怎么用它的。
  recitation:
    comment:
      - This sounds like general information. You do not appear in it.
      - 这段话像是在介绍一般知识，里面没有你自己。
    advice:
      - Start with “I”, and say what you did or would do, step by step.
      - 用“我”开头，一步步讲你做了什么或会怎么做。
  template:
    comment:
      - You name the parts of an answer, but not what actually happened in them.
      - 你搭了回答的框架，却没有讲实际发生了什么。
    advice:
      - Replace each stock phrase with a fact, such as who was there, what went wrong and what you did.
      - 把每句套话换成事实：当时有谁、出了什么事、你做了什么。
  noSubstance:
    comment:
      - There is too little here to show your {competency}.
      - 回答的实际内容太少，还看不出你在“{competency}”方面的表现。
    advice:
      - Follow the outline and give one or two sentences of real detail for each point.
      - 照着回答提纲，每一点用一两句话讲出真实的细节。
  offTopic:
    comment:
      - The link between this answer and the question is not clear.
      - 回答和题目之间的联系不够清楚。
    advice:
      - In your first sentence, say how your answer relates to “{subject}”.
      - 第一句话就点明你的回答和“{subject}”有什么关系。
  evasion:
    comment:
      - Saying “{phrase}” steps away from the question and hides what you can do.
      - “{phrase}”这样的说法绕开了问题，让人看不到你能做什么。
    advice:
      - Take the closest case you have met, even from study or daily life, and say what you would do yourself.
      - 找一个最接近的情形，学习或生活中的也行，讲讲你自己会怎么做。
  complaint:
    comment:
      - The answer dwells on what was wrong or on other people, more than on your response.
      - 回答里讲困难和别人的问题比较多，讲你如何应对比较少。
    advice:
      - Describe the difficulty in one neutral sentence, and spend the rest on what you did about it.
      - 用一句话客观交代困难，其余时间都用来讲你做了什么。
  vagueness:
    comment:
      - Some of it stays general, for example “{phrase}”.
      - 有些地方讲得比较笼统，比如“{phrase}”。
    advice:
      - Swap your most general sentence for one actual step, and say who or what it involved.
      - 把最笼统的那句话换成一个实际的动作：对谁、做了什么。
  situation:
    comment:
      - The question asks for a real example, and it is not clear when or where this happened.
      - 题目要的是真实的例子，但听不出这件事发生在何时何地。
    advice:
      - Open with one sentence that says when it was, where you worked and what was at stake.
      - 开头用一句话交代时间、场合，以及这件事为什么要紧。
  result:
    comment:
      - The outcome needs to stand out more.
      - 事情的结果还不够突出。
    advice:
      - End with what changed because of you, with a number or someone's reaction if you have one.
      - 结尾讲清你带来了什么变化，最好有数字或他人的反馈。
  reason:
    comment:
      - The reasons behind your steps are left for the listener to infer.
      - 这样做的理由还可以讲得更明确。
    advice:
      - Take your most important step and add “because”, then say what goes wrong without it.
      - 在最关键的一步后面加上“因为”，说说不这样做会怎样。
  followThrough:
    comment:
      - It could be clearer how you would know that it had worked.
      - 怎么确认做法见效，还可以讲得更清楚。
    advice:
      - Finish with the check you would make, and what you would do if it failed.
      - 最后补一句：你会怎么检验，不奏效又怎么办。
  groupAction:
    comment:
      - You mostly say “we”, so your own part is hard to pick out.
      - 你讲的多是“我们”，听不出哪些是你做的。
    advice:
      - Tell it again with “I”, and name two things that would not have happened without you.
      - 改用“我”再讲一遍，点出两件没有你就做不成的事。
  ownAction:
    comment:
      - There is little here about the steps that you take yourself.
      - 关于你自己的具体行动，讲得比较少。
    advice:
      - Give two or three of your own actions in order, each starting with “I”.
      - 按顺序讲两三个你自己的动作，每句都用“我”开头。
  figure:
    comment:
      - There are few hard facts, such as how many, how long or how much.
      - 缺少具体的事实，比如多少、多久、到什么程度。
    advice:
      - Add one figure that you are sure of, such as a quantity, a time or a limit you work to.
      - 补充一个你有把握的数字，比如数量、用时或你依据的标准。
  competency:
    comment:
      - 'There is room to show more {competency}. A stronger answer fits this description: “{anchor}”'
      - “{competency}”还可以体现得更充分。更好的表现是：{anchor}
    advice:
      - '{competencyAdvice}'
      - '{competencyAdvice}'

outline:
  experienceOpening:
    - 'Pick one real example: {subject}. Say when it was and what was at stake.'
    - 围绕“{subject}”选一件真事，交代时间、场合和难点。
  premiseOpening:
    - 'Start with what matters most in this situation: “{subject}”.'
    - 针对“{subject}”，先用一句话点明最要紧的是什么。
  questionOpening:
    - Open with a one-sentence reply to “{subject}”.
    - 先用一句话正面回答“{subject}”。
  experienceActions:
    - Walk through two or three things that you did yourself, and why.
    - 按顺序讲两三个你亲自做的动作，以及为什么这样做。
  reasoningActions:
    - Give your steps in order, with the reason for each.
    - 按顺序讲你的步骤，并说明每一步的理由。
  keyTerms:
    - Use the terms of the job where they fit, such as {terms}.
    - 用得上的地方，可以带上{terms}等岗位用语。
  experienceClosing:
    - End with the result, in numbers if you can, and what you have done differently since.
    - 用结果收尾，尽量给出数字，再说说此后你有什么改变。
  reasoningClosing:
    - End with how you would check the result, and a short example from your own work.
    - 最后说明你如何检验效果，再补一个亲身经历的小例子。

adviceWithoutGaps:
  - 'The main parts are all here. Try it once more and aim for the top level: “{anchor}”'
  - 回答的要素已经齐全。再练一遍，向最高一级看齐：{anchor}
