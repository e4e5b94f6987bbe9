family: it-operations
industry: internet
competencies: [professional_knowledge, problem_solving, planning, customer_focus, attention_to_detail]
keyTerms:
  en: [availability, backup, monitoring, alert, incident, change, rollback, permission, log, ticket, capacity, recovery, runbook, escalation]
  zh: [可用性, 备份, 监控, 告警, 故障, 变更, 回退, 权限, 日志, 工单, 容量, 恢复, 预案, 升级]
questions:
  - competency: professional_knowledge
    en: What happens between a user opening a business system and the page appearing?
    zh: 从用户打开业务系统到页面显示出来，中间经过了哪些环节？
  - competency: professional_knowledge
    en: How do you know that a backup will really work when it is needed?
    zh: 你怎么确认备份在需要时真的能恢复？
  - competency: professional_knowledge
    en: How do you manage administrator accounts and passwords?
    zh: 你是怎么管理管理员账号和密码的？
  - competency: problem_solving
    en: Users report that everything is slow. How do you narrow it down?
    zh: 用户反映系统整体都很慢，你怎么缩小排查范围？
  - competency: problem_solving
    en: During an outage, how do you choose between restoring service and finding the cause?
    zh: 故障发生时，先恢复业务还是先查原因，你怎么权衡？
  - competency: problem_solving
    en: Tell me about a recurring fault that you fixed for good.
    zh: 请讲一个被你彻底解决的反复出现的故障。
  - competency: planning
    en: How do you plan a change to a system that people use all day?
    zh: 要变更一个全天都有人使用的系统，你会怎么安排？
  - competency: planning
    en: Three urgent requests arrive at once. How do you rank them?
    zh: 三个紧急请求同时到来，你怎么排先后？
  - competency: planning
    en: How do you prepare systems for a holiday when few staff are on duty?
    zh: 节假日值班人手少，你会提前做哪些保障准备？
  - competency: customer_focus
    en: How do you keep people informed during an outage with no known end time?
    zh: 故障恢复时间还不确定时，你怎么向用户通报？
  - competency: customer_focus
    en: A senior colleague wants access without going through approval. What do you do?
    zh: 一位资深同事想跳过审批直接开通权限，你会怎么做？
  - competency: customer_focus
    en: How do you help users accept a system change they did not ask for?
    zh: 用户并不欢迎某项系统变更，你怎么帮他们接受？
  - competency: attention_to_detail
    en: What do you check before an action that cannot be undone?
    zh: 执行不可逆的操作之前，你会核对什么？
  - competency: attention_to_detail
    en: How do you keep configuration records in line with reality?
    zh: 你怎么保证配置记录和实际情况一致？
  - competency: attention_to_detail
    en: What belongs in a good handover note for the next person on duty?
    zh: 一份好的值班交接记录应该写清哪些内容？
positions:
  - code: systems-administrator
    title: [Systems Administrator, 运维工程师]
    aliases: [sysadmin, Linux administrator, infrastructure engineer, Linux admin, IT administrator, 运维, Linux运维, 系统管理员, 系统运维]
    task:
      - [patching a fleet of Linux servers, 给大批Linux服务器打补丁]
      - [configuring an Nginx reverse proxy, 配置Nginx反向代理]
      - [scripting routine server checks, 编写服务器巡检脚本]
      - [preparing a new server for production, 初始化一台生产服务器]
    problem:
      - [a server disk filling up overnight, 服务器磁盘一夜被写满]
      - [high load with an idle CPU, 系统负载很高但CPU空闲]
      - [an expired certificate taking a site down, 证书过期导致网站不可用]
    tool:
      - [Ansible playbooks, Ansible剧本]
      - [Zabbix monitoring, Zabbix监控系统]
      - [a bastion host, 堡垒机]
  - code: devops-engineer
    title: [DevOps Engineer, DevOps工程师]
    aliases: [platform engineer, release engineer, CI/CD engineer, DevOps, Kubernetes engineer, 运维开发, 研发效能工程师]
    task:
      - [building a continuous delivery pipeline, 搭建持续交付流水线]
      - [setting up canary releases, 配置金丝雀发布]
      - [slimming down container images, 精简容器镜像]
      - [managing secrets for deployments, 管理部署所需的密钥]
    problem:
      - [a pod stuck in a crash loop, Pod反复崩溃重启]
      - [staging drifting away from production, 预发环境与生产配置不一致]
      - [builds queueing for an hour, 构建任务排队长达一小时]
    tool:
      - [Kubernetes manifests, Kubernetes资源清单]
      - [Jenkins pipelines, Jenkins流水线]
      - [Helm charts, Helm模板]
  - code: site-reliability-engineer
    title: [Site Reliability Engineer, 站点可靠性工程师]
    aliases: [SRE, production engineer, 稳定性工程师, SRE工程师, 业务运维]
    task:
      - [setting service level objectives, 制定服务等级目标]
      - [leading a blameless incident review, 主持不追责的故障复盘]
      - [running a failure drill in production, 在生产环境做故障演练]
      - [preparing capacity for a traffic peak, 为流量高峰做容量保障]
    problem:
      - [an alert storm hiding the real fault, 告警风暴淹没真正故障]
      - [client retries amplifying an outage, 客户端重试放大了故障]
      - [an outage that monitoring never noticed, 监控没有发现线上故障]
    tool:
      - [Prometheus alert rules, Prometheus告警规则]
      - [distributed tracing, 分布式链路追踪]
      - [an error budget, 错误预算]
  - code: cloud-engineer
    title: [Cloud Engineer, 云计算工程师]
    aliases: [cloud architect, AWS engineer, Azure engineer, 云运维, 云架构师, 阿里云运维]
    task:
      - [migrating on-premises systems to the cloud, 把本地系统迁移上云]
      - [laying out a virtual private cloud, 规划云上VPC网络]
      - [writing least-privilege cloud access policies, 编写最小权限的云访问策略]
      - [configuring automatic scaling, 配置云资源弹性伸缩]
    problem:
      - [a cloud bill doubling in a month, 云账单一个月内翻倍]
      - [a storage bucket left open to the public, 存储桶被误设为公开]
      - [an availability zone going down, 云厂商某个可用区故障]
    tool:
      - [Terraform state, Terraform状态文件]
      - [cloud cost allocation tags, 云成本分摊标签]
      - [cloud audit logs, 云操作审计日志]
  - code: network-engineer
    title: [Network Engineer, 网络工程师]
    aliases: [network administrator, CCNA, HCIP, network technician, 网工, 网络运维, 数通工程师]
    task:
      - [planning VLANs and IP ranges, 规划VLAN与IP地址]
      - [replacing a core switch, 割接更换核心交换机]
      - [connecting branch offices over VPN, 用VPN连通分支机构]
      - [tuning office Wi-Fi coverage, 优化办公区无线覆盖]
    problem:
      - [a switching loop causing a broadcast storm, 二层环路引发广播风暴]
      - [intermittent packet loss between sites, 站点之间间歇性丢包]
      - [an OSPF neighbour that keeps flapping, OSPF邻居反复震荡]
    tool:
      - [Wireshark captures, Wireshark抓包工具]
      - [a network topology diagram, 网络拓扑图]
      - [BGP routing policies, BGP路由策略]
  - code: database-administrator
    title: [Database Administrator, 数据库管理员]
    aliases: [DBA, MySQL DBA, Oracle DBA, SQL developer, 数据库工程师, 数据库运维]
    task:
      - [restoring a database to a point in time, 把数据库恢复到指定时间点]
      - [altering a huge table online, 在线变更大表结构]
      - [switching over to a standby database, 执行数据库主备切换]
      - [reviewing SQL before a release, 审核待上线的SQL]
    problem:
      - [replication lag that keeps growing, 主从复制延迟不断增大]
      - [a production table deleted by mistake, 生产数据表被误删]
      - [database connections being exhausted, 数据库连接数被占满]
    tool:
      - [the slow query log, 慢查询日志]
      - [Oracle AWR reports, Oracle AWR报告]
      - [Percona XtraBackup, XtraBackup备份工具]
  - code: it-support-specialist
    title: [IT Support Specialist, 桌面运维工程师]
    aliases: [help desk technician, desktop support, IT technician, 1st line support, first line support, service desk analyst, computer technician, tech support, helpdesk agent, application support, PC technician, IT guy, IT支持, 网管, IT专员, IT技术员]
    task:
      - [setting up a new employee's laptop, 为新员工配置电脑]
      - [talking a user through a fix remotely, 远程指导用户排除故障]
      - [moving a user's files to a new computer, 把用户资料迁到新电脑]
      - [preparing a meeting room for a video call, 调试会议室视频设备]
    problem:
      - [a laptop that keeps showing a blue screen, 员工电脑反复蓝屏]
      - [a shared printer that nobody can reach, 共享打印机无法连接]
      - [a user account that keeps locking, 员工账号反复被锁定]
    tool:
      - [a help desk ticket queue, IT服务台工单系统]
      - [a standard operating system image, 标准系统镜像]
      - [remote desktop software, 远程桌面软件]
  - code: it-manager
    title: [IT Manager, IT经理]
    aliases: [IT director, CIO, IT主管, 信息部经理, 信息化负责人]
    competencies: [professional_knowledge, problem_solving, planning, customer_focus, attention_to_detail, leadership]
    task:
      - [drawing up the annual IT budget, 编制年度IT预算]
      - [selecting a company-wide business system, 为公司选型业务系统]
      - [managing an outsourced IT provider, 管理IT外包服务商]
      - [writing an IT disaster recovery plan, 制定IT灾难恢复计划]
    problem:
      - [departments buying software without telling IT, 业务部门私自采购软件]
      - [a licence audit finding unlicensed software, 被查出使用未授权软件]
      - [a core system losing vendor support, 核心系统厂商停止支持]
    tool:
      - [the ITIL framework, ITIL服务管理框架]
      - [an IT asset inventory, IT资产台账]
      - [a multi-year IT roadmap, 信息化建设规划]
  - code: data-center-technician
    title: [Data Center Technician, 机房运维工程师]
    aliases: [data centre engineer, IDC technician, IDC运维, 机房值班, 数据中心运维]
    task:
      - [racking and cabling new servers, 给新服务器上架布线]
      - [replacing a failed disk in an array, 更换阵列中的故障硬盘]
      - [doing a data hall inspection round, 巡检数据中心机房]
      - [destroying retired storage media, 销毁退役的存储介质]
    problem:
      - [a rack losing one power feed, 机柜一路供电中断]
      - [a hot spot in a server aisle, 机房通道出现局部过热]
      - [a cable label that contradicts the work order, 线缆标签与工单不符]
    tool:
      - [an out-of-band management console, 服务器带外管理口]
      - [a power and environment monitoring system, 动环监控系统]
      - [a rack elevation diagram, 机柜设备布局图]
  - code: software-implementation-consultant
    title: [Software Implementation Consultant, 软件实施工程师]
    aliases: [implementation engineer, ERP consultant, SAP consultant, Salesforce admin, CRM administrator, IT consultant, 实施顾问, ERP实施, 交付工程师]
    task:
      - [mapping a customer's processes to the software, 把客户流程对应到系统配置]
      - [importing opening data for go-live, 导入系统上线的期初数据]
      - [training a customer's key users, 培训客户的关键用户]
      - [getting a software project signed off, 推动软件项目验收]
    problem:
      - [staff returning to spreadsheets after go-live, 上线后员工仍用表格记账]
      - [a customer demanding unpaid customisation, 客户要求免费定制开发]
      - [a customer's server failing deployment requirements, 客户服务器不满足部署要求]
    tool:
      - [a business blueprint document, 业务蓝图文档]
      - [a go-live cutover plan, 上线切换方案]
      - [a fit-gap analysis, 需求差异分析表]
  - code: technical-support-engineer
    title: [Technical Support Engineer, 技术支持工程师]
    aliases: [application support, support engineer, L2 support, field service engineer, 技术支持, 售后技术支持, 应用运维, 售后工程师]
    task:
      - [reproducing a customer's software fault, 复现客户反馈的软件故障]
      - [escalating a defect to developers, 把产品缺陷升级给研发]
      - [helping a customer debug an API integration, 协助客户调试接口对接]
      - [writing a fault report for a customer, 给客户撰写故障报告]
    problem:
      - [a customer unable to share any logs, 客户无法提供任何日志]
      - [a fix that is still weeks away, 缺陷修复还要等几周]
      - [a customer running an unsupported version, 客户仍在用停止维护的版本]
    tool:
      - [a known-issue database, 已知问题库]
      - [a diagnostic log bundle, 诊断日志包]
      - [ticket severity levels, 工单严重级别标准]
  - code: virtualization-and-storage-engineer
    title: [Virtualization and Storage Engineer, 虚拟化与存储工程师]
    aliases: [VMware engineer, storage administrator, backup administrator, 虚拟化工程师, 存储工程师, 灾备工程师]
    task:
      - [migrating running virtual machines between hosts, 在宿主机间热迁移虚拟机]
      - [provisioning volumes on a storage network, 在SAN存储上划分卷]
      - [setting up off-site backup replication, 配置异地备份复制]
      - [expanding a hyperconverged cluster, 扩容超融合集群]
    problem:
      - [a forgotten snapshot filling a datastore, 遗留快照占满存储空间]
      - [one virtual machine starving its neighbours, 单台虚拟机抢占宿主机资源]
      - [backups overrunning their nightly window, 备份任务超出夜间窗口]
    tool:
      - [VMware vSphere, vSphere虚拟化平台]
      - [Veeam backup jobs, Veeam备份软件]
      - [storage multipathing, 存储多路径软件]
  - code: identity-and-workplace-administrator
    title: [Identity and Workplace Administrator, 域控与办公系统管理员]
    aliases: [Windows administrator, Microsoft 365 administrator, IAM engineer, AD管理员, Windows运维, OA管理员]
    task:
      - [connecting applications to single sign-on, 把应用接入单点登录]
      - [migrating company mailboxes, 迁移企业邮箱]
      - [automating account removal for leavers, 自动回收离职人员账号]
      - [rolling out multi-factor authentication, 推行多因素认证]
    problem:
      - [domain controllers failing to replicate, 域控制器之间同步失败]
      - [company email being marked as spam, 公司邮件被对方判为垃圾]
      - [tangled permissions on shared folders, 共享文件夹权限混乱]
    tool:
      - [Active Directory group policy, AD域组策略]
      - [PowerShell scripts, PowerShell脚本]
      - [a device management console, 终端统一管理平台]
  - code: systems-integration-engineer
    title: [Systems Integration Engineer, 系统集成工程师]
    aliases: [integration engineer, IT infrastructure engineer, systems engineer, 系统集成, 集成工程师, 信创工程师]
    task:
      - [surveying a site before an IT installation, 在集成项目进场前勘察现场]
      - [drawing up a hardware configuration list, 编制软硬件配置清单]
      - [jointly testing equipment from several vendors, 联调多家厂商的设备]
      - [moving applications to a different operating system, 把应用迁到新的操作系统]
    problem:
      - [vendors blaming each other for a fault, 各厂商互相推诿故障责任]
      - [delivered hardware differing from the contract, 到货设备与合同配置不符]
      - [a server room not ready for installation, 客户机房不具备安装条件]
    tool:
      - [a vendor compatibility list, 厂商兼容性列表]
      - [an integration acceptance test plan, 集成验收测试方案]
      - [an interface control document, 系统接口对接规范]
  - code: it-operations-center-analyst
    title: [IT Operations Center Analyst, IT监控值班员]
    aliases: [NOC analyst, monitoring operator, IT operator, 监控运维, 运维值班, 值班工程师]
    task:
      - [triaging overnight system alerts, 甄别夜间系统告警]
      - [opening an incident conference call, 拉起故障应急会议]
      - [watching over nightly batch schedules, 值守夜间批量作业]
      - [writing the daily availability report, 编写系统运行日报]
    problem:
      - [an on-call engineer who does not answer, 值班研发电话无人接听]
      - [an alert with no runbook entry, 告警在手册中查不到处置方法]
      - [the monitoring platform itself going down, 监控平台自身宕机]
    tool:
      - [Grafana dashboards, Grafana监控看板]
      - [an incident escalation matrix, 故障升级通报表]
      - [a configuration management database, 配置管理数据库]
