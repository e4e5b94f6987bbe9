# Words that people use when they describe each competency in action, separated by spaces.
# English words are matched by stem.
communication:
  en: explain listen ask tell clarify understand summarize repeat rephrase translate confirm message conversation talk speak call email write present show draw diagram picture plain simple jargon language tone question brief update audience persuade convince reassure misunderstand example word handover describe
  zh: 解释 倾听 沟通 告诉 说明 讲解 讲清 说清 复述 确认 理解 听懂 明白 表达 汇报 反馈 当面 电话 邮件 比方 举例 画图 演示 大白话 通俗 术语 语气 询问 说服 安抚 误会 交接 同步 总结 听 问 讲 聊 画
teamwork:
  en: team colleague coworker teammate crew together help support share split cover swap agree disagree compromise coordinate collaborate cooperate conflict partner pair offer volunteer handover shift ask listen credit divide join huddle
  zh: 团队 同事 配合 合作 协作 协调 分工 帮忙 帮助 支持 一起 商量 分担 补位 顶班 换班 分歧 矛盾 共识 一致 搭档 班组 交接 主动 互相 对接 分享 折中 帮
leadership:
  en: lead decide decision delegate assign coach mentor train motivate direct responsibility team crew goal expectation feedback organize supervise brief encourage praise charge accountable promote develop gather meeting role own trust morale split
  zh: 带领 带队 带头 决定 拍板 分配 安排 授权 辅导 培养 激励 鼓励 负责 担责 目标 团队 组织 召集 开会 表扬 谈话 示范 考核 士气 分工 新人 徒弟 跟进 带
problem_solving:
  en: cause root diagnose investigate analyze test trace isolate narrow rule compare find discover notice fix solve option alternative hypothesis data log pattern reproduce verify check measure fault symptom troubleshoot prevent try replace suspect
  zh: 原因 根源 排查 分析 诊断 测试 试验 定位 排除 对比 发现 查出 解决 方案 办法 假设 数据 记录 规律 复现 验证 检查 测量 故障 预防 更换 怀疑 判断 锁定 查 试
planning:
  en: plan schedule prioritize priority deadline timeline milestone list calendar sequence order estimate buffer backup contingency resource prepare ahead advance track urgent allocate organize reschedule book depend risk stage phase backward budget venue spare slot
  zh: 计划 规划 安排 排期 优先 优先级 截止 期限 节点 清单 顺序 估算 预留 余量 缓冲 备用 预案 资源 准备 提前 进度 跟踪 紧急 分配 倒排 倒推 拆分 风险 阶段 按时 排 组织 筹备 预订 订好 排成 经费 预算 场地 分工
adaptability:
  en: change adapt adjust switch shift sudden unexpected new instead alternative flexible rearrange reorganize improvise workaround pressure calm learn quick replan transition swap move rework temporary backup cope rebook cancel replace divert
  zh: 变化 适应 调整 改变 改成 改用 切换 突然 临时 意外 替代 灵活 重新 应变 变通 压力 冷静 迅速 过渡 转岗 上手 备用 应急 马上 换 改
customer_focus:
  en: customer client patient guest passenger parent user resident family need listen apologize complaint satisfy follow offer option refund replace service expectation reassure ask understand concern upset thank review return loyal trust recommend
  zh: 客户 顾客 患者 病人 客人 乘客 家长 用户 业主 家属 需求 倾听 道歉 投诉 满意 回访 跟进 方案 退款 更换 服务 安抚 询问 理解 顾虑 感谢 好评 回头客 信任 推荐 体验
integrity:
  en: honest truth admit mistake report disclose refuse decline rule policy ethical confidential fair transparent own responsibility correct document record escalate compliance safety pressure falsify hide sign apologize tell flag stop wrong regulation
  zh: 诚实 诚信 如实 承认 错误 上报 报告 汇报 拒绝 婉拒 规定 制度 原则 底线 保密 公平 透明 责任 纠正 更正 记录 合规 安全 隐瞒 造假 签字 道歉 坚持 违规 主动 退回
learning:
  en: learn study practice practise course train read research ask feedback mentor shadow note review improve skill master apply lesson mistake teach certificate tutorial manual video watch exam understand reflect
  zh: 学习 学会 自学 练习 课程 培训 阅读 钻研 请教 反馈 师傅 笔记 复盘 总结 改进 提升 技能 掌握 应用 教训 分享 考证 教程 手册 视频 考试 弄懂 反思 资料 学 练
results_orientation:
  en: target goal result achieve deliver exceed hit meet increase reduce cut improve measure track metric percent revenue sale cost output deadline finish complete progress push quota rate save grow weekly bottleneck
  zh: 目标 指标 结果 达成 完成 交付 超额 提升 提高 降低 减少 增长 衡量 跟踪 数据 业绩 销售额 成本 产量 效率 进度 推进 坚持 节省 瓶颈 拆解 差距 达标 盯
attention_to_detail:
  en: check verify double compare notice spot catch error mistake discrepancy mismatch accurate detail checklist inspect review measure record label count reconcile confirm match exact tolerance proofread audit missing correct against cross
  zh: 核对 检查 复核 核实 对照 比对 发现 注意到 差错 错误 差异 不符 不一致 准确 细节 清单 检验 审核 测量 记录 标签 标注 清点 对账 确认 公差 校对 遗漏 更正 逐项 逐条 查
professional_knowledge:
  en: standard procedure method specification code regulation guideline protocol technique tool equipment principle parameter setting calculate measure test assess inspect calibrate limit range requirement risk safety quality process material check verify depend
  zh: 标准 规范 规程 流程 方法 工艺 法规 指南 技术 工具 设备 原理 参数 设定 计算 测量 测试 评估 检查 校准 范围 要求 风险 安全 质量 材料 验证 控制 操作 依据
