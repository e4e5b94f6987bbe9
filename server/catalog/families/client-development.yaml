family: client-development
industry: internet
competencies: [professional_knowledge, problem_solving, customer_focus, teamwork, attention_to_detail]
keyTerms:
  en: [performance, memory, compatibility, device, crash, state, thread, release, debug, test, component, reproduce, version, architecture]
  zh: [性能, 内存, 兼容, 设备, 崩溃, 状态, 线程, 发版, 调试, 测试, 组件, 复现, 版本, 架构]
questions:
  - competency: professional_knowledge
    en: How do you keep software responsive on slow hardware with little memory?
    zh: 在性能差、内存小的设备上，你怎么保证软件运行流畅？
  - competency: professional_knowledge
    en: How do you separate platform-specific code from the rest of your software?
    zh: 你是怎么把平台相关的代码和其他逻辑分开的？
  - competency: professional_knowledge
    en: How should software on a device behave when its connection comes and goes?
    zh: 连接时断时续时，设备上的软件应该怎么应对？
  - competency: problem_solving
    en: A fault shows up on one user's device and never on yours. How do you investigate?
    zh: 某个故障只在一位用户的设备上出现，你这边无法复现，会怎么查？
  - competency: problem_solving
    en: How do you find the cause of a program that gets slower the longer it runs?
    zh: 程序运行越久越卡，你会怎么找原因？
  - competency: problem_solving
    en: A third-party library has a bug that blocks your release. What are your options?
    zh: 第三方库的缺陷卡住了发版，你有哪些办法？
  - competency: customer_focus
    en: Tell me about a technical change you made that users really noticed.
    zh: 请讲一个让用户明显感受到改善的技术优化。
  - competency: customer_focus
    en: How do you decide when to stop supporting an old device or system version?
    zh: 你怎么决定何时停止支持旧设备或旧系统版本？
  - competency: customer_focus
    en: What should a user experience when your software hits an error?
    zh: 你的软件出错时，应该让用户得到怎样的反馈？
  - competency: teamwork
    en: The design you are given is very costly to implement. How do you raise that?
    zh: 拿到的设计方案实现成本很高，你会怎么提出来？
  - competency: teamwork
    en: How do you keep working when the interface you depend on is not ready?
    zh: 依赖的接口还没准备好，你怎么推进自己的工作？
  - competency: teamwork
    en: You and another team each believe a bug is on the other side. How do you resolve it?
    zh: 联调时双方都认为问题出在对方，你会怎么解决？
  - competency: attention_to_detail
    en: What do you verify before shipping a version that is hard to recall?
    zh: 发布一个很难撤回的版本之前，你会验证哪些内容？
  - competency: attention_to_detail
    en: How do you make sure an update preserves a user's settings and data?
    zh: 你怎么确保升级不会破坏用户原有的设置和数据？
  - competency: attention_to_detail
    en: How do you choose which devices and conditions to test on?
    zh: 你怎么选择要覆盖的测试设备和使用场景？
positions:
  - code: frontend-developer
    title: [Frontend Developer, 前端开发工程师]
    aliases: [front-end engineer, web developer, React developer, JavaScript developer, TypeScript developer, Angular developer, Vue developer, WordPress developer, 前端, Web前端, Vue开发]
    task:
      - [cutting a page's first load time, 缩短页面首屏加载时间]
      - [building a reusable form component, 封装可复用的表单组件]
      - [managing state in a single-page application, 管理单页应用的状态]
      - [making a web page keyboard accessible, 让网页支持键盘无障碍操作]
    problem:
      - [a blank page after a deployment, 部署后页面白屏]
      - [a long table that stutters while scrolling, 长表格滚动时卡顿]
      - [a layout that breaks only in Safari, 布局只在Safari里错乱]
    tool:
      - [Chrome DevTools, Chrome开发者工具]
      - [a framework such as React or Vue, React或Vue框架]
      - [the Vite build tool, Vite构建工具]
  - code: android-developer
    title: [Android Developer, 安卓开发工程师]
    aliases: [Android engineer, Kotlin developer, Android, app developer, mobile developer, 安卓, Android开发]
    task:
      - [speeding up an Android app's cold start, 优化安卓应用的冷启动]
      - [scheduling background work within Android limits, 在安卓限制下调度后台任务]
      - [shrinking the size of an APK, 缩减APK包体积]
      - [preserving state across Activity recreation, 保存并恢复Activity状态]
    problem:
      - [a spike in ANR reports, ANR上报量突然上升]
      - [a leaked Activity, Activity发生内存泄漏]
      - [push messages blocked by a phone maker's system, 推送被厂商系统拦截]
    tool:
      - [Jetpack Compose, Jetpack Compose框架]
      - [Kotlin coroutines, Kotlin协程]
      - [Gradle build variants, Gradle构建变体]
  - code: ios-developer
    title: [iOS Developer, iOS开发工程师]
    aliases: [iPhone developer, Swift developer, iOS, 苹果开发, iOS程序员]
    task:
      - [implementing in-app purchases, 接入苹果应用内购买]
      - [migrating Objective-C code to Swift, 把Objective-C代码迁到Swift]
      - [managing signing certificates and profiles, 管理签名证书与描述文件]
      - [adapting layouts for iPhone and iPad, 适配iPhone与iPad布局]
    problem:
      - [an App Store review rejection, 应用被App Store审核拒绝]
      - [a retain cycle in a closure, 闭包引起循环引用]
      - [a crash after a new iOS release, iOS系统升级后应用闪退]
    tool:
      - [the SwiftUI framework, SwiftUI框架]
      - [Xcode Instruments, Instruments性能工具]
      - [TestFlight builds, TestFlight测试分发]
  - code: cross-platform-mobile-developer
    title: [Cross-Platform Mobile Developer, 跨平台移动开发工程师]
    aliases: [mobile developer, Flutter developer, React Native developer, App开发, 移动端开发, Flutter开发]
    task:
      - [bridging a native SDK into shared code, 为跨端应用桥接原生SDK]
      - [embedding shared screens in a native app, 在原生应用中嵌入跨端页面]
      - [syncing offline edits in a mobile app, 同步移动应用的离线修改]
      - [releasing to both app stores together, 同步发布双端应用]
    problem:
      - [a screen behaving differently on each platform, 同一页面双端表现不一致]
      - [a plugin abandoned by its maintainer, 依赖的跨端插件停止维护]
      - [animations dropping frames on cheap phones, 低端手机上动画掉帧]
    tool:
      - [Flutter widgets, Flutter组件体系]
      - [React Native, React Native框架]
      - [over-the-air bundle updates, 应用热更新机制]
  - code: mini-program-developer
    title: [Mini Program Developer, 小程序开发工程师]
    aliases: [WeChat mini program developer, uni-app developer, 微信小程序开发, 小程序, H5开发]
    task:
      - [splitting a mini program into subpackages, 给小程序做分包加载]
      - [integrating WeChat Pay into a mini program, 在小程序中接入微信支付]
      - [implementing mini program login, 实现小程序授权登录]
      - [passing parameters through shared cards, 实现分享卡片的参数传递]
    problem:
      - [frequent setData calls freezing a page, 频繁setData导致页面卡死]
      - [a mini program failing privacy review, 小程序隐私审核未通过]
      - [a base library update breaking a component, 基础库升级导致组件异常]
    tool:
      - [WeChat DevTools, 微信开发者工具]
      - [the uni-app framework, uni-app框架]
      - [subscription message templates, 订阅消息模板]
  - code: harmonyos-developer
    title: [HarmonyOS Developer, 鸿蒙开发工程师]
    aliases: [HarmonyOS engineer, ArkTS developer, 鸿蒙, 鸿蒙应用开发, OpenHarmony]
    task:
      - [porting an Android app to HarmonyOS, 把安卓应用移植到鸿蒙]
      - [building a home screen service widget, 开发鸿蒙服务卡片]
      - [adapting an app to foldable screens, 适配折叠屏设备]
      - [handing a task over between devices, 实现跨设备应用接续]
    problem:
      - [a required SDK with no HarmonyOS version, 所需SDK没有鸿蒙版本]
      - [a state change that fails to refresh ArkUI, 状态变化后ArkUI不刷新]
      - [an app failing AppGallery review, 应用未通过华为市场审核]
    tool:
      - [the ArkTS language, ArkTS语言]
      - [DevEco Studio, DevEco Studio开发环境]
      - [the Stage application model, Stage应用模型]
  - code: desktop-application-developer
    title: [Desktop Application Developer, 桌面软件开发工程师]
    aliases: [Windows developer, Qt developer, Electron developer, 客户端开发, PC端开发, Qt开发]
    task:
      - [building an installer with automatic updates, 制作带自动更新的安装包]
      - [supporting high-DPI and multiple monitors, 适配高分屏与多显示器]
      - [implementing undo and redo in an editor, 实现编辑器的撤销与重做]
      - [passing messages between desktop processes, 实现桌面程序的进程间通信]
    problem:
      - [antivirus software quarantining the application, 程序被杀毒软件误报]
      - [a missing DLL on a customer's computer, 客户电脑上缺少DLL]
      - [a window freezing during a long operation, 耗时操作导致窗口无响应]
    tool:
      - [Qt signals and slots, Qt信号与槽]
      - [the Electron framework, Electron框架]
      - [Windows crash dumps, Windows崩溃转储文件]
  - code: embedded-software-engineer
    title: [Embedded Software Engineer, 嵌入式软件工程师]
    aliases: [firmware engineer, embedded developer, MCU developer, 嵌入式, 单片机开发, 固件工程师]
    task:
      - [writing an interrupt service routine, 编写中断服务程序]
      - [reducing a microcontroller's sleep current, 降低单片机的休眠功耗]
      - [implementing a fail-safe firmware bootloader, 实现防变砖的固件引导程序]
      - [bringing up an SPI sensor, 调通SPI传感器]
    problem:
      - [random watchdog resets in the field, 设备在现场随机看门狗复位]
      - [a task stack overflow, 任务栈发生溢出]
      - [an I2C bus that locks up, I2C总线锁死]
    tool:
      - [the FreeRTOS kernel, FreeRTOS内核]
      - [a JTAG debug probe, JTAG仿真器]
      - [a microcontroller reference manual, 单片机参考手册]
  - code: linux-driver-engineer
    title: [Linux Driver Engineer, Linux驱动工程师]
    aliases: [BSP engineer, kernel developer, embedded Linux, 驱动开发, BSP工程师, 内核开发]
    task:
      - [porting Linux to a new board, 把Linux移植到新板卡]
      - [writing a character device driver, 编写字符设备驱动]
      - [managing DMA buffers in a driver, 管理驱动中的DMA缓冲区]
      - [shortening a device's boot time, 缩短设备的开机时间]
    problem:
      - [a kernel panic under load, 高负载下内核崩溃]
      - [a peripheral failing after suspend, 休眠唤醒后外设失效]
      - [a driver whose probe never runs, 驱动的probe函数不执行]
    tool:
      - [a device tree, 设备树]
      - [the U-Boot loader, U-Boot引导程序]
      - [the ftrace kernel tracer, ftrace内核跟踪工具]
  - code: iot-developer
    title: [IoT Developer, 物联网开发工程师]
    aliases: [IoT engineer, smart home developer, 物联网, IoT开发, 智能硬件开发]
    task:
      - [pairing a smart device with home Wi-Fi, 实现智能设备的配网]
      - [rolling out updates to a device fleet, 向大批设备推送远程升级]
      - [issuing a unique credential to each device, 为每台设备配置唯一密钥]
      - [buffering sensor data on an edge gateway, 在边缘网关缓存传感数据]
    problem:
      - [thousands of devices reconnecting at once, 海量设备同时重连]
      - [an app showing stale device status, 应用显示的设备状态滞后]
      - [Bluetooth links that keep dropping, 蓝牙连接频繁断开]
    tool:
      - [the MQTT protocol, MQTT协议]
      - [a device shadow, 设备影子]
      - [a Zigbee packet sniffer, Zigbee抓包器]
  - code: audio-and-video-engineer
    title: [Audio and Video Engineer, 音视频开发工程师]
    aliases: [streaming engineer, WebRTC developer, video codec engineer, 音视频, 流媒体开发]
    task:
      - [lowering live stream latency, 降低直播流的延迟]
      - [adapting bitrate to a weak network, 根据弱网状况调整码率]
      - [integrating hardware video decoding, 接入视频硬件解码]
      - [shortening a player's time to first frame, 优化播放器的首帧时间]
    problem:
      - [audio drifting out of sync with video, 播放时音画逐渐不同步]
      - [echo during a video call, 视频通话出现回声]
      - [corrupted frames after packet loss, 丢包后画面花屏]
    tool:
      - [the FFmpeg libraries, FFmpeg库]
      - [WebRTC statistics, WebRTC统计数据]
      - [the H.264 standard, H.264编码标准]
  - code: automotive-software-engineer
    title: [Automotive Software Engineer, 车载软件工程师]
    aliases: [infotainment developer, AUTOSAR engineer, 车机开发, 智能座舱开发, 汽车软件]
    task:
      - [implementing vehicle diagnostic services, 开发车辆诊断服务]
      - [showing vehicle signals on the instrument cluster, 把车辆信号接入仪表显示]
      - [implementing network sleep and wake-up, 实现车载网络的休眠唤醒]
      - [tracing code to functional safety requirements, 把代码追溯到功能安全需求]
    problem:
      - [a head unit going black while driving, 行车中车机黑屏]
      - [a reversing camera image that appears late, 倒车影像显示延迟]
      - [an update interrupted on a vehicle controller, 车载控制器刷写中断]
    tool:
      - [the AUTOSAR architecture, AUTOSAR架构]
      - [a CANoe simulation, CANoe仿真环境]
      - [the MISRA C guidelines, MISRA C编码规范]
  - code: data-visualization-developer
    title: [Data Visualization Developer, 可视化开发工程师]
    aliases: [WebGL developer, WebGIS developer, Three.js developer, 大屏开发, 数字孪生开发]
    task:
      - [drawing a million points in the browser, 在浏览器中绘制百万级数据点]
      - [building a live control room display, 开发实时数据大屏]
      - [loading a large 3D model on the web, 在网页中加载大型三维模型]
      - [linking charts to an interactive map, 实现图表与地图联动]
    problem:
      - [a lost WebGL context, WebGL上下文丢失]
      - [map layers offset by mismatched coordinates, 坐标系不同导致图层偏移]
      - [chart labels overlapping each other, 图表标签互相遮挡]
    tool:
      - [the ECharts library, ECharts图表库]
      - [a Three.js scene graph, Three.js场景图]
      - [vector map tiles, 矢量地图瓦片]
  - code: xr-developer
    title: [XR Developer, XR开发工程师]
    aliases: [VR developer, AR developer, mixed reality engineer, VR开发, AR开发, 虚拟现实开发]
    task:
      - [implementing hand-tracked grabbing, 实现手势抓取交互]
      - [anchoring virtual objects in a real room, 把虚拟物体锚定到真实空间]
      - [holding frame rate on a standalone headset, 在一体机上保持稳定帧率]
      - [laying out menus in 3D space, 布局三维空间中的菜单]
    problem:
      - [users feeling motion sick in a scene, 用户在场景中感到眩晕]
      - [tracking drifting in poor light, 弱光下空间追踪漂移]
      - [controller input differing between headsets, 不同头显的手柄输入不一致]
    tool:
      - [the OpenXR standard, OpenXR标准]
      - [the XR Interaction Toolkit, XR交互工具包]
      - [foveated rendering, 注视点渲染]
  - code: instrument-control-software-developer
    title: [Instrument Control Software Developer, 上位机软件工程师]
    aliases: [LabVIEW developer, HMI software developer, 上位机, 上位机开发, 工控软件开发]
    task:
      - [parsing frames from a serial port, 解析串口通信报文]
      - [plotting high-speed acquisition data live, 实时绘制高速采集曲线]
      - [coding a machine sequence as a state machine, 用状态机编写设备流程]
      - [uploading station results to a factory system, 把工位数据上传到MES]
    problem:
      - [a host program losing its PLC connection, 上位机与PLC通信中断]
      - [samples being dropped during long acquisitions, 长时间采集时丢数据]
      - [a machine resuming wrongly after an emergency stop, 急停恢复后设备流程错乱]
    tool:
      - [a Modbus register map, Modbus寄存器地址表]
      - [the WPF framework, WPF界面框架]
      - [a motion control card SDK, 运动控制卡SDK]
