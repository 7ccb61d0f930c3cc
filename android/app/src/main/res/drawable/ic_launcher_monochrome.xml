<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp" android:height="108dp"
  android:viewportWidth="108" android:viewportHeight="108">
  <group android:scaleX="0.68" android:scaleY="0.68" android:translateX="21.36" android:translateY="21.36">
    <path android:fillColor="#FFFFFF" android:pathData="M79 31.5A13 13 0 1 1 63.5 16a10.5 10.5 0 0 0 15.5 15.5z" />
    <path android:fillColor="#FFFFFF" android:pathData="M18 30a7 7 0 0 1 14 0v14H18zM18 60h14v13a7 7 0 0 1-14 0zM41 61h14v12a7 7 0 0 1-14 0zM64 57a7 7 0 0 1 14 0v7H64z" />
    <path android:fillColor="#FFFFFF" android:pathData="M41 46a7 7 0 0 1 14 0v7H41zM64 66h14v7a7 7 0 0 1-14 0z" />
    <path android:fillColor="#FFFFFF" android:pathData="M18 46h14v12H18z" />
    <path android:fillColor="#FFFFFF" android:pathData="M41 55h14v4H41z" />
  </group>
</vector>
