family: backend-development
industry: internet
competencies: [professional_knowledge, problem_solving, teamwork, attention_to_detail, learning]
keyTerms:
  en: [latency, database, index, cache, transaction, queue, rollback, monitoring, test, review, interface, concurrency, log, throughput]
  zh: [延迟, 数据库, 索引, 缓存, 事务, 队列, 回滚, 监控, 测试, 评审, 接口, 并发, 日志, 吞吐量]
questions:
  - competency: professional_knowledge
    en: How do you design an interface so that a retried request cannot be applied twice?
    zh: 你会怎样设计接口，保证请求重试时不会被重复处理？
  - competency: professional_knowledge
    en: How do you decide what to cache, and how do you keep it consistent with the source?
    zh: 你怎么决定哪些数据该缓存，又怎么保证它和数据源一致？
  - competency: professional_knowledge
    en: Describe the architecture of a system you built and the biggest trade-off in it.
    zh: 请介绍一个你做过的系统的架构，以及其中最大的一次取舍。
  - competency: problem_solving
    en: Response times triple right after a release. What do you do in the first ten minutes?
    zh: 刚发布完响应时间就涨了三倍，头十分钟你会做什么？
  - competency: problem_solving
    en: How do you track down a bug that only appears in production?
    zh: 只在生产环境出现的缺陷，你会怎么定位？
  - competency: problem_solving
    en: Traffic will grow tenfold next month. How do you find what will break first?
    zh: 下个月流量要涨十倍，你怎么找出最先扛不住的环节？
  - competency: teamwork
    en: A reviewer strongly disagrees with your design. How do you reach a decision?
    zh: 评审人强烈反对你的设计方案，你们怎么达成结论？
  - competency: teamwork
    en: How do you agree on an interface with the team that will call it?
    zh: 你是怎么和调用方团队约定接口的？
  - competency: teamwork
    en: The product manager wants a feature in half the time you estimated. How do you respond?
    zh: 产品经理要求用你预估的一半时间交付功能，你会怎么回应？
  - competency: attention_to_detail
    en: What do you check before your code goes to production?
    zh: 代码上线之前，你会检查哪些内容？
  - competency: attention_to_detail
    en: How do you change the format of live data without losing any of it?
    zh: 你怎么在不丢数据的前提下修改线上数据的结构？
  - competency: attention_to_detail
    en: How do you decide which edge cases need an automated test?
    zh: 你怎么判断哪些边界情况需要写自动化测试？
  - competency: learning
    en: How do you find your way around a large codebase with no documentation?
    zh: 接手一个没有文档的大型代码库，你会怎么上手？
  - competency: learning
    en: Tell me about a production incident that changed how you write code.
    zh: 请讲一次改变了你编码习惯的线上事故。
  - competency: learning
    en: How do you evaluate a new framework before bringing it into a project?
    zh: 把新框架引入项目之前，你会怎么评估？
positions:
  - code: backend-developer
    title: [Backend Developer, 后端开发工程师]
    aliases: [backend engineer, server-side developer, Ruby developer, Ruby on Rails developer, Rust developer, Scala developer, API developer, 后端, 后台开发, 服务端开发]
    task:
      - [designing a REST API for a new feature, 为新功能设计REST接口]
      - [modelling database tables for an order system, 设计订单系统的表结构]
      - [optimising a slow SQL query, 优化慢SQL查询]
      - [implementing login and access control, 实现登录与权限控制]
    problem:
      - [a cache failure that floods the database, 缓存失效导致数据库被压垮]
      - [stock being oversold under concurrent orders, 并发下单导致库存超卖]
      - [a third-party API that keeps timing out, 第三方接口频繁超时]
    tool:
      - [Redis data structures, Redis数据结构]
      - [a message queue, 消息队列]
      - [a MySQL execution plan, MySQL执行计划]
  - code: software-engineer
    title: [Software Engineer, 软件工程师]
    aliases: [software developer, programmer, SWE, engineer, developer, coder, software dev, SDE, computer programmer, software engineering, 程序员, 软件开发, 码农, 工程师, 程序猿, 研发工程师]
    task:
      - [breaking a requirement into coding tasks, 把需求拆解成开发任务]
      - [refactoring a tangled legacy module, 重构混乱的遗留模块]
      - [reviewing a colleague's pull request, 评审同事提交的代码]
      - [writing unit tests for business logic, 为业务逻辑编写单元测试]
    problem:
      - [a small fix that breaks another feature, 小改动影响了其他功能]
      - [a large merge conflict just before release, 发版前出现大量合并冲突]
      - [a dependency upgrade that breaks the build, 依赖升级导致构建失败]
    tool:
      - [a Git branching workflow, Git分支工作流]
      - [a breakpoint debugger, 断点调试器]
      - [an AI coding assistant, AI编程助手]
  - code: java-developer
    title: [Java Developer, Java开发工程师]
    aliases: [Java engineer, Spring developer, Java, Java后端, Java程序员]
    task:
      - [tuning JVM garbage collection, 调优JVM垃圾回收]
      - [sizing a thread pool for a busy service, 为高并发服务配置线程池]
      - [implementing a transaction across microservices, 实现跨微服务的分布式事务]
      - [sharding a table that has grown too large, 对超大数据表做分库分表]
    problem:
      - [an OutOfMemoryError in production, 线上Java服务内存溢出]
      - [a Spring transaction that fails to roll back, Spring事务没有回滚]
      - [a deadlock between Java threads, Java线程之间发生死锁]
    tool:
      - [Spring Boot, Spring Boot框架]
      - [MyBatis mappers, MyBatis映射文件]
      - [the Arthas diagnostic tool, Arthas诊断工具]
  - code: python-developer
    title: [Python Developer, Python开发工程师]
    aliases: [Python engineer, Django developer, Python, Python后端, Python程序员]
    task:
      - [building an asynchronous service with asyncio, 用asyncio编写异步服务]
      - [profiling slow Python code, 分析Python代码的性能瓶颈]
      - [adding type hints to an old project, 给老项目补充类型注解]
      - [managing Python dependencies across environments, 管理多环境的Python依赖]
    problem:
      - [a threaded job held back by the GIL, 多线程任务受GIL限制]
      - [an ORM issuing hundreds of queries per page, ORM单个页面发出上百次查询]
      - [a background worker whose memory keeps growing, 后台任务进程内存持续上涨]
    tool:
      - [the Django framework, Django框架]
      - [a Celery task queue, Celery任务队列]
      - [pytest fixtures, pytest测试夹具]
  - code: go-developer
    title: [Go Developer, Go开发工程师]
    aliases: [Golang developer, Golang engineer, Golang, Go语言开发, Go后端]
    task:
      - [building a worker pool with channels, 用channel实现协程池]
      - [propagating timeouts through a Go call chain, 在Go调用链中做超时控制]
      - [implementing graceful shutdown for a service, 实现服务的优雅退出]
      - [reducing heap allocations on a hot path, 减少热点路径的堆内存分配]
    problem:
      - [a goroutine leak, goroutine发生泄漏]
      - [a crash from concurrent map writes, 并发写map导致程序崩溃]
      - [a channel send that blocks forever, 向channel发送数据一直阻塞]
    tool:
      - [the pprof profiler, pprof性能分析工具]
      - [gRPC with Protocol Buffers, gRPC框架]
      - [the Go race detector, Go竞态检测器]
  - code: cpp-developer
    title: [C++ Developer, C++开发工程师]
    aliases: [C++ engineer, C/C++ programmer, cpp, C++程序员, C语言开发]
    task:
      - [managing object lifetimes with smart pointers, 用智能指针管理对象生命周期]
      - [writing a network server on epoll, 基于epoll编写网络服务]
      - [implementing a thread-safe queue, 实现线程安全的队列]
      - [making a data structure cache-friendly, 优化数据结构的缓存命中率]
    problem:
      - [an intermittent segmentation fault, 程序偶发段错误]
      - [a bug that only appears in optimised builds, 缺陷只在开启编译优化后出现]
      - [an ABI mismatch between shared libraries, 动态库之间ABI不兼容]
    tool:
      - [the GDB debugger, GDB调试器]
      - [the CMake build system, CMake构建系统]
      - [AddressSanitizer, AddressSanitizer内存检测工具]
  - code: php-developer
    title: [PHP Developer, PHP开发工程师]
    aliases: [PHP engineer, Laravel developer, PHP, PHP程序员, PHP后端]
    task:
      - [upgrading an old site to PHP 8, 把老网站升级到PHP 8]
      - [tuning PHP-FPM process settings, 调整PHP-FPM进程参数]
      - [building an admin back end for an online shop, 开发商城管理后台]
      - [handling user file uploads safely, 安全地处理用户上传的文件]
    problem:
      - [frequent 502 errors at peak traffic, 高峰期频繁出现502错误]
      - [an SQL injection hole in old PHP code, 老PHP代码存在SQL注入漏洞]
      - [sessions being lost across web servers, 多台服务器之间会话丢失]
    tool:
      - [the Laravel framework, Laravel框架]
      - [the Composer package manager, Composer包管理器]
      - [the Swoole extension, Swoole扩展]
  - code: dotnet-developer
    title: [.NET Developer, .NET开发工程师]
    aliases: ["C# developer", dotnet developer, ASP.NET, "C#开发", net程序员]
    task:
      - [building a web API in ASP.NET Core, 用ASP.NET Core开发接口]
      - [migrating an application off .NET Framework, 迁移.NET Framework老项目]
      - [choosing lifetimes for injected services, 设定依赖注入的生命周期]
      - [writing a hosted background service in C sharp, 编写.NET后台托管服务]
    problem:
      - [a deadlock caused by blocking on async code, 同步等待异步方法造成死锁]
      - [an IIS application pool that keeps recycling, IIS应用程序池反复回收]
      - [a LINQ query that loads a whole table, LINQ查询加载了整张表]
    tool:
      - [Entity Framework Core, EF Core框架]
      - [the Visual Studio profiler, Visual Studio性能探查器]
      - [NuGet packages, NuGet程序包]
  - code: node-js-developer
    title: [Node.js Developer, Node.js开发工程师]
    aliases: [Node developer, Node engineer, nodejs, Node后端, Node开发]
    task:
      - [streaming large files through a Node service, 用Node流式处理大文件]
      - [building a backend-for-frontend layer, 搭建BFF聚合层]
      - [scaling WebSocket connections across processes, 跨进程扩展WebSocket连接]
      - [centralising error handling in middleware, 用中间件统一处理异常]
    problem:
      - [a blocked event loop, 事件循环被阻塞]
      - [an unhandled promise rejection crashing the process, 未捕获的Promise异常导致宕机]
      - [a vulnerable transitive npm dependency, npm间接依赖出现漏洞]
    tool:
      - [the NestJS framework, NestJS框架]
      - [the PM2 process manager, PM2进程管理器]
      - [V8 heap snapshots, V8堆快照]
  - code: full-stack-developer
    title: [Full-Stack Developer, 全栈工程师]
    aliases: [full stack engineer, fullstack, 全栈开发, 全栈, 前后端开发]
    task:
      - [delivering a feature from database to screen, 独立交付前后端完整功能]
      - [sharing validation rules between client and server, 在前后端复用校验规则]
      - [choosing a stack for a first product version, 为产品首个版本选择技术栈]
      - [deploying a web application single-handed, 独立部署一套Web应用]
    problem:
      - [a cross-origin error that blocks login, 跨域错误导致无法登录]
      - [client and server versions falling out of step, 前后端版本不匹配]
      - [a server-rendered page failing to hydrate, 服务端渲染页面水合失败]
    tool:
      - [the Next.js framework, Next.js框架]
      - [a GraphQL schema, GraphQL模式定义]
      - [Docker Compose, Docker Compose编排文件]
  - code: software-architect
    title: [Software Architect, 软件架构师]
    aliases: [system architect, technical architect, solutions architect, 架构师, 系统架构师, 技术架构师]
    competencies: [professional_knowledge, problem_solving, teamwork, attention_to_detail, learning, leadership]
    task:
      - [splitting a monolith into services, 把单体应用拆分成微服务]
      - [designing failover across data centres, 设计跨机房容灾架构]
      - [estimating capacity for a new system, 估算新系统的容量]
      - [running an architecture review, 组织架构评审]
    problem:
      - [a failure cascading through dependent services, 故障沿服务依赖层层扩散]
      - [teams bypassing the agreed architecture, 各团队绕开既定架构开发]
      - [circular dependencies between core services, 核心服务之间循环依赖]
    tool:
      - [domain-driven design, 领域驱动设计]
      - [architecture decision records, 架构决策记录]
      - [the C4 model, C4架构模型]
  - code: software-engineering-manager
    title: [Software Engineering Manager, 软件研发经理]
    aliases: [engineering manager, tech lead, 技术经理, 研发主管, 技术负责人]
    competencies: [professional_knowledge, problem_solving, teamwork, attention_to_detail, learning, leadership]
    task:
      - [planning a development team's quarter, 制定研发团队的季度计划]
      - [making room to pay down technical debt, 安排技术债的偿还]
      - [coaching a developer towards promotion, 辅导工程师准备晋升]
      - [interviewing software engineering candidates, 面试研发岗位候选人]
    problem:
      - [the only expert on a core system resigning, 唯一熟悉核心系统的人离职]
      - [a team worn down by on-call duty, 团队被频繁值班拖垮]
      - [development estimates that are repeatedly missed, 研发排期一再延误]
    tool:
      - [DORA delivery metrics, DORA研发效能指标]
      - [an engineering career ladder, 工程师职级标准]
      - [one-to-one meetings with developers, 与工程师的一对一面谈]
  - code: blockchain-developer
    title: [Blockchain Developer, 区块链开发工程师]
    aliases: [smart contract developer, Web3 developer, Solidity developer, 区块链, 智能合约开发]
    task:
      - [writing an upgradeable smart contract, 编写可升级的智能合约]
      - [reducing the gas cost of a contract, 降低合约的Gas消耗]
      - [indexing on-chain events for an application, 为应用索引链上事件]
      - [deploying nodes for a consortium chain, 部署联盟链节点]
    problem:
      - [a reentrancy flaw in a deployed contract, 已部署合约存在重入漏洞]
      - [a chain reorganisation reversing a deposit, 链重组导致充值被回滚]
      - [a transaction stuck behind a nonce gap, nonce不连续导致交易卡住]
    tool:
      - [the Solidity language, Solidity语言]
      - [the Foundry test framework, Foundry测试框架]
      - [a multi-signature wallet, 多签钱包]
  - code: erp-developer
    title: [ERP Developer, ERP开发工程师]
    aliases: [ABAP developer, SAP developer, Salesforce developer, Dynamics developer, ERP二次开发, 金蝶开发, 用友开发]
    task:
      - [customising an ERP document workflow, 二次开发ERP单据流程]
      - [building an interface between ERP and warehouse systems, 开发ERP与仓储系统的接口]
      - [developing a custom ERP cost report, 开发ERP自定义成本报表]
      - [moving ERP changes into production, 把ERP变更传输到生产环境]
    problem:
      - [a vendor patch overwriting custom code, 原厂补丁覆盖了定制代码]
      - [an ERP batch job locking tables at month end, 月结时ERP批处理锁表]
      - [an interface posting the same document twice, 接口重复生成同一张单据]
    tool:
      - [the ABAP Workbench, ABAP工作台]
      - [the Kingdee BOS platform, 金蝶BOS平台]
      - [an ERP data dictionary, ERP数据字典]
  - code: storage-systems-developer
    title: [Storage Systems Developer, 分布式存储研发工程师]
    aliases: [distributed systems engineer, database kernel developer, 存储研发, 数据库内核开发, 基础架构研发]
    task:
      - [implementing a write-ahead log, 实现预写日志]
      - [rebalancing shards without downtime, 不停机迁移数据分片]
      - [tuning compaction in an LSM tree, 调优LSM树的合并策略]
      - [verifying consistency through fault injection, 用故障注入验证一致性]
    problem:
      - [a split brain after a network partition, 网络分区后出现脑裂]
      - [silent data corruption on one replica, 某个副本数据静默损坏]
      - [one slow disk raising tail latency, 一块慢盘拉高长尾延迟]
    tool:
      - [the Raft consensus protocol, Raft共识协议]
      - [the RocksDB engine, RocksDB存储引擎]
      - [the fio benchmark, fio基准测试工具]
