<!-- Each edition has this file, because targetPackage must be a literal. -->
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
  <shortcut
    android:icon="@drawable/ic_shortcut_memo"
    android:shortcutId="memo"
    android:shortcutShortLabel="@string/shortcut_memo">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="tuckleaf://memo"
      android:targetClass="app.tuckleaf.MainActivity"
      android:targetPackage="app.tuckleaf" />
  </shortcut>
  <shortcut
    android:icon="@drawable/ic_shortcut_todo"
    android:shortcutId="todo"
    android:shortcutShortLabel="@string/shortcut_todo">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="tuckleaf://todo"
      android:targetClass="app.tuckleaf.MainActivity"
      android:targetPackage="app.tuckleaf" />
  </shortcut>
</shortcuts>
