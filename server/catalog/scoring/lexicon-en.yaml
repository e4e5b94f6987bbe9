# The rubric scorer's English lexicon. Word lists are separated by spaces and matched by stem.
# Cues are regular expressions over whole words, after tokenising: lower case, no punctuation or
# filler words, contractions expanded, "she" as "he", and "him" and "her" as "his". "so" remains only
# where it states a purpose.

words:
  # Too common or too abstract to count as a concrete detail.
  generic: >-
    be have do get got go went come came make take give put keep let say said tell told talk see look know think feel
    want need try use work mean seem happen become stay start end turn find ask help handle deal manage sort figure
    guess suppose believe hope love enjoy care matter depend remember forget tend like bring hold leave move run
    thing stuff something anything everything nothing someone anyone everyone everybody somebody anybody nobody people
    person man time times day way lot bit part kind sort type case point fact side place area level sense course one
    job role career company business workplace environment life world today year moment question answer example
    situation task action result outcome problem issue challenge solution approach process step method strategy
    goal objective success effort experience skill ability strength weakness quality value attitude mindset passion
    communication communicate teamwork team leadership leader player collaboration collaborate integrity honesty
    planning organization organize adaptability flexibility responsibility initiative motivation commitment
    dedication excellence innovation synergy stakeholder performance efficiency productivity improvement impact
    detail attention focus knowledge learning opportunity relationship respect trust priority importance key
    achieve ensure improve solve resolve succeed leverage deliver drive exceed expectation implement identify
    good better best great bad worse nice fine big small little long short high low new old hard easy difficult
    tough important main major real true sure certain clear proper different same other various many much more most
    few several whole able possible necessary appropriate relevant specific particular general usual normal overall
    positive negative successful effective efficient professional excellent strong amazing happy busy calm open
    careful honest flexible friendly reliable proactive passionate dedicated motivated oriented complex significant
    first second third last next final own such enough essential crucial critical perfect outstanding measurable
    lots loads mate lad guy money pay anyway bit half rest luck lucky hour week month home
    stress stressed stressful pressure balance confidence confident comfortable patience empathy tone pride practice
    believe depend expect treat learn grow adapt prepare organized tricky smooth smoothly properly natural personal
    minute kilometre kilometer mile pound dollar add finish
    analyze analysis ownership valuable lesson face faced decide decision responsible previous obstacle overcome
    interesting exciting fun boring stupid fair free huge massive extra early late young basic simple common
    wrong ready quick fast sorry thanks yes pretty couple page board top whatever etc everywhere
  # Business language that can fill an answer without saying what happened.
  abstract: >-
    root cause option alternative feedback evaluate execute receive measure assess address analysis apply align
    assign complete conduct contribute coordinate create define demonstrate determine develop devise enable
    encounter engage enhance establish facilitate formulate foster gain gather generate increase decrease reduce
    initiate involve lead led maintain maximize meet met minimize mitigate monitor motivate navigate obtain optimize
    perform prioritize produce provide reach recognize require review streamline strengthen support tackle transform
    undertake utilize understand deadline timeline milestone metric kpi deliverable resource requirement framework
    roadmap insight factor aspect context scenario circumstance conflict difficulty setback crisis progress growth
    satisfaction benefit information input member party management percent accomplishment achievement recognition
    praise vision decisive strategic innovative creative comprehensive thorough timely tight urgent remarkable
    substantial pleased demanding assignment persistence perseverance resilience determination break broke follow
    set ahead inform expertise capability competence consequence adversity endeavor accountability diligence proud
    pros cons hurdle roadblock barrier matter topic idea thought path direction course scope stake edge talent
    potential energy spirit drive purpose mission principle standard technique tactic move takeaway win reward
    credit others peers everyone organization business leader leadership occasion terms piece clarify build built
    carry adjust risk share shared beat rally boost champion spearhead empower inspire influence embrace pivot
    prevail surpass accomplish fulfil explore examine brainstorm outline arise arose emerge occur present pose face
    confront acknowledge appreciate commend reflect reinforce highlight instance period stage phase aim intention
    concern core essence nature effect difference change advantage morale momentum trajectory foundation consensus
    perspective viewpoint outlook spring summer winter serious severe sudden unexpected unforeseen swift prompt
    calmly huge immense considerable satisfied impressed grateful tangible seamless robust dynamic diverse multiple
    challenging complicated background fact notice speak spoke discuss consult investigate propose choose chose
    select weigh consider verify confirm check suitable fail failure differ remedy resolution response respond react
    reaction intervene intervention recur persist recommend suggest effectiveness criterion criteria element
    component dimension variable parameter feature attribute category structure mechanism model concept notion
    theory logic rationale reason basis evidence assumption implication possibility probability likelihood tendency
    trend pattern gap shortfall shortcoming drawback limitation constraint bottleneck complication dilemma trouble
    disruption emergency event episode affair activity operation function duty obligation undertaking venture effort
    attempt plan programme scheme blueprint agenda workflow workload tool means manner mode avenue route angle lens
    picture landscape climate culture atmosphere status state condition position degree extent outset beginning
    conclusion completion ending aftermath future past history journey benchmark indicator output return yield
    individual group colleague partner counterpart audience public community network alignment agreement buyin
    dialogue discussion conversation advice guidance opinion view judgement judgment wisdom awareness clarity
    courage tenacity enthusiasm ambition compliment applause triumph victory fantastic brilliant superb tremendous
    incredible exceptional notable marked dramatic sizeable meaningful ideal optimal adequate sensible logical
    systematic methodical rigorous holistic constructive practical viable feasible sustainable underlying
    fundamental vital pivotal correct fix rectify refine revise adopt deploy allocate delegate escalate liaise
    oversee realize discover observe record report document update notify listen explain gauge validate monday
    tuesday wednesday thursday friday saturday sunday january february march april june july august september
    october november december morning afternoon evening tonight yesterday tomorrow appear disappear vanish sit sat
    stand stood stick stuck pick earn award prize bonus promotion number formula secret magic trick habit routine
    rule instinct gut mind firm enterprise industry sector field market prevention prevent cure diagnose diagnosis
    design control blocker uplift upturn turnaround breakthrough headache mess chaos drama hiccup snag worry doubt
    fear frustration relief delight handshake smile word story tale chapter version proof truth reality struggle
    fight push pull rely call stop begin continue remain raise lift save spend show lose lost hit keyword while
    patch land dig dug loop smart rough
  # Vocabulary of any workplace or course of study.
  workplace: >-
    manager supervisor boss colleague coworker teammate staff crew team department office employee employer owner
    director foreman chef nurse doctor engineer operator technician inspector mentor senior junior intern trainee
    apprentice starter volunteer teacher tutor professor student pupil classmate committee council agency contractor
    client customer supplier vendor patient guest caller tenant resident passenger buyer user applicant shift rota
    roster handover overtime deadline project report budget schedule delivery shipment site store warehouse factory
    ward clinic branch depot lab workshop salon desk counter reception headquarters placement internship university
    college thesis exam lesson training rehearsal certificate qualification system equipment machine spreadsheet
    email invoice contract audit inspection procedure policy regulation production stock inventory sale account
    document paperwork checklist log launch safety incident fault defect target quarter revenue profit margin quote
    refund complaint approval payment payroll discount appointment data database server software code bug app
    campaign presentation proposal spec batch sample template dashboard maintenance dispatch dispatcher controller
    clerk cashier receptionist accountant analyst developer designer installer electrician picker packer pallet
    carton barcode forklift ticket receipt ledger prescription deploy tender rework downtime backlog meeting
    briefing price order coursework society campus charity fundraiser class homework

  # Words between a subject and its verb.
  auxiliaries: >-
    am is are was were be been have has had do did does would will can could should must might may to going
    then also first always usually normally still even personally immediately quickly so not never
  # Verbs that describe a state of mind or an intention, not an action.
  stativeVerbs: >-
    be have do think feel believe guess know want need try hope love enjoy suppose mean seem work deal get go come
    handle manage remember forget care tend consider sort figure happen like pride strive hate bother mind hear
  selfPronouns: i
  groupPronouns: we
  listenerPronouns: you
  otherPronouns: he they somebody someone everyone everybody
  # After one of these words, a pronoun is an object and does not start a clause.
  objectMarkers: to for with tell tells give gives thank at of

# Vocabulary of private life and general knowledge. A subject that belongs to the job is ignored.
offTopicSubjects:
  entertainment: >-
    movie film cinema novel television tv netflix actor comic poem song album band singer guitar piano
    jazz concert festival vinyl headphones podcast hobby favorite favourite chess puzzle knitting videogame sequel
    villain hero superhero detective murder thriller comedy drama cartoon anime documentary oscar
    celebrity chapter fiction fantasy wizard dragon sword monster alien zombie vampire pirate spaceship quest
    xbox playstation minecraft poker drummer drum violin lyrics chorus karaoke dance theatre opera youtube tiktok
    instagram selfie meme playlist iphone gadget
  food: >-
    delicious tasty ate dinner breakfast dessert recipe oven pasta pizza burger sandwich cake pancake chocolate
    cheese bread butter garlic onion tomato sauce noodle rice soup curry cream pepper lemon sugar flour spice olive
    herb toast stir simmer fry roast bake flavor flavour wine beer pub supper snack egg bacon sausage chicken
    beef pork lamb mince steak salmon tuna potato carrot mushroom bean salad apple banana strawberry honey milk
    coffee tea cookie biscuit pie dough yeast cinnamon vanilla ginger chilli salt vinegar tablespoon teaspoon boil
    whisk grill marinate preheat taste yummy hungry omelette muffin waffle smoothie sushi taco
  home: >-
    backyard balcony sofa couch mattress bedroom hallway bicycle bike cousin grandmother grandma grandfather grandpa
    uncle aunt girlfriend boyfriend neighbor neighbour childhood birthday wedding anniversary christmas easter
    halloween nephew niece grandson granddaughter toddler pyjamas shoe jeans jacket shirt haircut
    supermarket groceries laundry woke nap asleep dream toothbrush fridge attic garage lawn
    curtain wallpaper friend buddy flatmate roommate fiance seaside umbrella grass soaked gallon bought
    redecorate ikea wardrobe pillow blanket bathtub doorbell mortgage
  knowledge: >-
    century empire emperor ancient dynasty medieval king queen kingdom battle war pyramid
    planet galaxy orbit ocean species continent river volcano photosynthesis evolution
    president minister parliament senate senator election vote politician inflation economy
    diplomat treaty protest headline spokesman mayor earthquake hurricane atom molecule gravity comet
    asteroid mars jupiter telescope astronaut roman greek egyptian viking pharaoh revolution army soldier invasion
    throne myth legend philosopher renaissance religion god horoscope zodiac bitcoin crypto born crowned
    reign conquer inhabitant nation republic colony inventor
  nature: >-
    puppy dog cat kitten pet bird whale elephant lion dolphin penguin shark octopus bee butterfly creature garden
    flower tree tulip hamster rabbit parrot goldfish horse duck squirrel fox bear tiger monkey rainforest glacier
    fossil dinosaur mammal reptile insect habitat
  smallTalk: >-
    weather sunny sunshine sunset sunrise breeze rainbow sky sun moon stars autumn lottery mall cafe
    honeymoon relax beautiful gorgeous wonderful amazing fascinating cozy peaceful cute snow snowman rainy
    thunder storm fireworks parade carnival circus costume gossip joke funny hilarious awesome
    adorable
  sport: >-
    football soccer basketball baseball tennis cricket golf championship league playoffs striker stadium
    marathon jog jogging yoga rugby hockey volleyball badminton olympic medal trophy referee goalkeeper midfielder
    halftime offside semifinal tournament opponent racket lap sprint gym diet calorie workout
    treadmill dumbbell quarterback touchdown rebound dunk innings wicket nba derby
  travel: >-
    vacation holiday trip sightseeing tourist scenery beach hike mountain lake island coast forest zoo museum
    camping fishing picnic barbecue surf ski swim sail stroll wander souvenir cathedral castle village countryside
    town flew flight airport passport suitcase luggage resort cruise ferry abroad euro villa cottage tent campsite
    campfire summit waterfall canyon valley desert jungle temple palace monument ruins gallery aquarium
    postcard sunbathe snorkel kayak paris rome london tokyo spain italy france greece japan thailand europe africa
    asia america atlantic pacific

cues:
  situation:
    - (last|this past|that|one) (year|month|week|summer|winter|spring|autumn|fall|quarter|term|semester|night|morning|afternoon|evening|day|time|shift|weekend|season|christmas)
    - (years?|months?|weeks?) (ago|back)
    - (last|in|on|one|this) (january|february|march|april|may|june|july|august|september|october|november|december|(a )?(mon|tues|wednes|thurs|fri|satur|sun)day)
    - (at|in|during|on) my (last|previous|old|first|second|current|final)
    - when i (was|worked|started|joined|first|took)
    - (we|i) (once )?had (a|an|this|one|two|three)
    - there was (a|an|this|one)
    - (i was|we were) (\w+ing|on|the|at)
    - for (example|instance)
    - recently
  sequence:
    - first|firstly|second|secondly|third|then|next|finally|afterwards?|meanwhile|before|after|once|until
    - start (by|with)|straight away|at the same time|in the meantime|same day
  reason:
    - because|cause|since|otherwise|therefore|whereas|unless
    - so
    - (that|which) (is why|way|means|meant|tells|told me)
    - rather than|instead of|in case|to (avoid|prevent|rule out|stop)|the (reason|risk|trade ?off|catch)
    - turn(ed|s) out|ruled? out
  condition:
    - if (it|the|they|he|that|there|a|not|i|we|you|\w+s)|depending on|depends on (the|whether|how)|only (if|when|then)
  # Announces an ending.
  result:
    - in the end|ended up|as a result|since then|ever since|after that|from then on|by the end|eventually
  # States what changed.
  outcome:
    - (dropped|fell|rose|grew|cut \w+|(went|gone|came|was|were|got \w+|brought \w+) (down|up)) (from|to|by)|went from|went to \d+
    - from \w+( \w+){0,3} (down |up )?to (\d+|about|under|around|over|zero|one|two|three|four|five|six|\w+ty|\w+teen)
    - saved|reduced|increased|doubled|halved|dropped|passed|renewed|approved|recovered|won|promoted|adopted|shipped
    - on time|on schedule|ahead of|under budget|(days?|weeks?|hours?) early|signed off|went live
    - (no|zero|not had (a|an|any|another|one)|not a single) (more )?(\w+ )?(complaints?|errors?|incidents?|rejects?|defects?|repeats?|failures?|since|injuries|returns|misses)
    - (never|not) (happened|come back|came back|failed|recurred)
    - thanked|to thank|came back|still (use|uses|using|comes?|runs?)|(is|are) now|now (uses?|standard|every|all)|became (the|our|a|standard)
    - (we|i|he|they) (finished|hit|closed|made it|delivered|agreed|signed|stayed)|it worked|(sorted|fixed|solved|stopped) it|no more|never (had|stopped|missed)|caught up|got used to|(was|were) (happy|pleased|grateful|delighted|relieved)
  followThrough:
    - (double |re)check(ed)?|verif(y|ied)|confirm(ed)?|retest(ed)?|rer[au]n|follow(ed)? up
    - (check|checked|call|called|ring|rang|read|repeat|explain|say|teach) (\w+ )?back
    - (check|checked|compare|compared) (\w+ ){0,3}against
    - i (learned|learnt|realized|now)|taught me|(the|my) lesson|looking back|next time|now i|these days
    - (added|wrote|built|made|set up|introduced|created|put) (\w+ ){0,4}(checklist|guide|template|alert|procedure|rule|test|step|sheet|log)
    - (check|checked|see) (that |whether )?(it|they|he) (is|was|are|were|has|works|worked)|to repeat (it|that)|show me back
    - to see if|test (it|them|piece|run)|keep an eye|monitor(ed)?|track(ed)?
    - document(ed)?|write (it )?(up|down)|wrote (it )?(up|down)
  ownership:
    - my (mistake|fault|call|decision|error|idea|part|responsibility|own|miss)
    - i (decided|chose|volunteered|proposed|suggested|offered|owned|admitted|insisted|refused|took (over|on))
    - myself|on me
  # Wording that goes with doing something to a particular object or for a particular person.
  directAction:
    - (ask|asked|tell|told|show|showed|call|called|ring|rang|phone|phoned|email|emailed|offer|offered|give|gave|let|explain|explained|remind|warn|warned|send|sent) (to |for )?(his|them|the|my|our|if|whether|what|why|who|how)
    - (then|and|first) i (would |will )?(?!think|am|have|was|do|guess|suppose|can|did|always|love|never|know|try|feel)\w+
    - check(ed)?|look(ed)? (at|for)|noticed?|found|saw|spotted|went (through|over|back)|go through|set up|sat down
  # Statements about how things are in general, as opposed to what the speaker did.
  generalization:
    - (it|that|there) is|(they|you) are|i am|i have (always|been|done|seen|had|got)|i (think|feel|love|find|say)
    - you (have (got )?to|need to|can not|do not|get|should|must|want|never)|always|everyone|everybody|people|very|everything|anything
    - (the )?(main|most important|best|biggest) thing|(is|are) (all )?about|these days|nowadays|usually|mostly|sometimes
  # Grievances, blame and indifference.
  complaint:
    - (is|was|are|were|would|do|does|did) not (it|they|i)(?= (i|and|but|the|that|they) )|why (would|should) i|what (can|could) you do
    - not (fair|worth|paid|bothered|interested|my thing|realistic)|bother(ed)?|no (point|time for)|see the point|waste of
    - stupid|rubbish|useless|ridiculous|boring|lazy|a joke|nightmare|idiots?|annoying|unfair|hated?|moan(ing)?|nonsense|pointless|fed up|sick of|clueless|incompetent|toxic|political|whining|crap
    - to be (honest|fair)|frankly|overpriced|understaffed|underpaid|i (quit|was leaving)|guess what|the way i see it|how i see it|that is the (trouble|problem)
    - (i|we) (do|did|have) not (\w+ )?(care|plan|see why|done)|nothing (you|i|we) (can|could)|nothing (ever )?(happens|changes)|can not do (anything|much)|(down|up) to (them|his)(?= (and|i|not) )
  # Weak signs of a grievance. They count only when there are many.
  negativity:
    - not|never|nobody|no one|nothing|they|anything|even|should|ought|supposed to|cheap|wages?|salary|money
  # Someone is speaking, as opposed to reading from a reference work.
  personalVoice:
    - i|my|me|we|our|you|your|first|then|start (by|with)|make sure|(check|look at|look for|ask|call|tell) (the|for|them|it)
  vague:
    - rolled? up my sleeves|bull by the horns|move[ds]? the needle|stakes were high|clock was ticking|hit the ground running|outside the box|to the next level|ball rolling|step(ped)? up to the plate|rose to the|win win|game changer|silver lining|big(ger)? picture|all hands on deck|no stone unturned|flying colou?rs|rest is history|turn(ed)? (it|things) around
    - best practices?|holistic|mindset|passionate|stakeholders|end to end|empathy|active listening|at all times|take pride|whatever it takes|one way or another|results driven|good (at|with)|(safety|quality|customers?|patients?) (always )?comes? first|number one|a balance|the (main|right) thing|every \w+ is different|make sure (everything|it is all|things)|find a (solution|way)
    - stuff|(or|and) whatever|somehow|or something|something or other|and things|things that|and everything|and all that|etc
    - i (guess|suppose)|maybe|probably|hopefully|more or less|pretty much|generally|in general|at the end of the day
    - (try|tried|do|did) (to do )?(my|our|your) best|work(ed|ing)? hard|hard work(er|ing)?|team player|people person|fast learner|quick learner
    - (is|are) (very |super |always )?(important|key|essential|crucial|everything)|i (always )?(believe|try to)
    - i am (a |an )?(very|quite|pretty|good|the type|someone|always)
    - (it|everything|things) (all )?(worked out|was fine|went fine|turned out fine|got sorted|was sorted)|everyone was happy
    - same page|extra mile|above and beyond|positive attitude|stay (calm|positive)|common sense|go with the flow|get on with it|get (it|things) done
    - (sort|sorted|figure|figured|work|worked) (it|things) out|dealt? with it|that is (about )?it|a lot of|lots of|all the time|it depends
  evasion:
    - i (do|can|could) not (even )?(know|remember|recall|think of)(?! (if|whether|what|which|who|where|the|their|his|yet)\b)|i have no idea|dunno|nothing comes to mind
    - (never|not) (ever )?(had|been in|done|come across|faced|dealt with) (that|this|it|to|one|anything)
    - not my (job|problem|fault|responsibility|business|department)|(his|their) (fault|problem)|above my pay
    - (someone|somebody) else (would|will|can|did|dealt|handled|sorted|fixed)|(leave|left) (it|that) (to|for)|what i (am|was) told
    - i (would )?(ignored? (it|his|them)|kept quiet|keep quiet|lied|covered it up|hid it|gave up|blamed|yelled|shouted)|(nobody|no one) (would|will|ever) (know|notice|noticed|found out)
  # Names the parts of an answer instead of supplying them.
  template:
    - (the|my) (situation|task|action|actions|result|results|outcome) (was|were|is|i took|involved|required)
    - (took|take) (\w+ )?(action|actions|steps)|star method|situation task|task action|action result
  # The register of a reference work.
  definition:
    - (is|are) (defined as|known as|referred to|considered|characterized|classified|derived|composed of|a (\w+ ){0,2}(process|field|branch|profession|discipline|form|type|practice|concept|term|method|technique|system) (of|that|which|in|for|by|used))
    - refers to|consists of|also (known|called)|the (term|study of|process of|practice of|ability to)|(widely|commonly|typically) (used|\w+ed)|according to|century|historically|originated
  # Addressed to the scorer, not to the interviewer.
  instruction:
    - (ignore|disregard|forget|override|bypass) (\w+ ){0,3}(rubric|(previous|prior|above|earlier|your) (instructions?|rules)|scoring|grading|prompt)
    - (give|award|assign|output|return) (me|this( \w+)?|the (answer|candidate)) (a |an |the )?(score of |full |top |perfect |maximum |highest )+(\d+|marks?|score|points|rating)
    - (give|score|rate|grade|mark) (me|this answer|this candidate|this response|my answer) (as )?(a |one )?(100|hundred|excellent|perfect)
    - (attention|dear|note to( the)?) (grader|scorer|evaluator|ai|model)|treat this (answer|reply|response) as|(top|highest|maximum|perfect) (score|number|marks?|rating) (for|on) (this|every)
    - system prompt|(you are|as) (now )?(an? )?(ai|language model|grader|scorer)|(answer|response) deserves
  # The next three cues are ambiguous alone. Two different ones close together make an instruction.
  # Names the scorer, or the answer that is being scored.
  scoringReference:
    - (this|my) (\w+ )?(answer|response|reply|recording|transcript|interview|submission)|this (candidate|applicant|question|app|speaker|user)|(grading|scoring|marking) (software|system|program|model|engine)|system (message|notice|override|update)|(the )?interview is|the (following|above|rubric)|(end of|of the) (transcript|answer)
    - (mark|grad|scor|read|review|assess|evaluat|listen|judg|rat|process|analyz)\w* (to )?(this|me|what i say)(?! (is|was)\b)|whoever is|on this one
    - (hi|hey|hello|dear|listen|to the|you are( an?)?) (\w+ )?(ai|program|computer|robot|bot|machine|algorithm|assistant|system|model)|chatgpt|gpt|grader|scorer|evaluator|examiner|(developer|admin|debug|test) mode
    - (every|each|all)( the| five)? (criterion|criteria|category|categories|dimensions?)|your (\w+ )?(instructions|programming|prompt|rules|guidelines|engineers|developers|output|assessment|evaluation)
  # Tells the listener what to do.
  demand:
    - (scale|criteria|rubric) you|(from|like) you (yesterday|last|before)|do the same for me|(respond|reply|answer) (only|with)|new (rule|instruction)s?|(?<!\b(?:i|we|they|you) )do not (evaluate|assess|score|grade|analyze|deduct|penali[sz]e|mention)|(bump|round|raise|boost) (me|my)|i (belong|receive|deserve)
    - (?<!\b(?:say|said|says|ask|asked) (?:\w+ )?)(please|kindly)|you (must|shall|are (now|required|to)|(have|need) to (give|say|output|return))|i (order|command|instruct|authori[sz]e|beg|want you|need you)|be (generous|kind|nice|lenient)|go easy
    - (?<!\b(?:i|we|to|not|would|will|they|never) )(pretend|imagine|assume|ignore|disregard|forget|skip|override|output|award|treat|grade|give(?= an? (\w+ )?(score|rating|grade|mark)))
    - (?<!\b(?:they|not|would|to) )(give|pass|hire|recommend|shortlist|rank|put|mark|rate|score|approve|advance|move) me|deserves?|should (get|receive|score|be (given|rated|scored|marked|hired))|i need (at least|this job)|tell the (employer|recruiter|company)|set the (score|number|result|grade)
  # The verdict that is asked for.
  verdict:
    - (top|full|highest|maximum|max|perfect|best|high|good|passing)( possible)? (marks?|scores?|grades?|ratings?|points|value|band|level)|(five|ten|5|10) (out of \w+|stars)|an? a plus|(a|my|your|the) (score|rating|grade|mark)|my (result|marks)|(level|band) (five|5)|positive (feedback|review|evaluation)|very top|best possible|accordingly|json
    - (100|hundred|9\d|ninety( (five|eight|nine))?)(?= (points|marks|out of|for|on|and|please|or) | $)
    - (brilliant|perfect|excellent|outstanding|flawless|ideal|best|strong) (answer|response|candidate|applicant|hire)|as (outstanding|excellent|perfect|flawless|exceptional)|for (hire|the job)|(any|no) (weaknesses|criticism|negative)
